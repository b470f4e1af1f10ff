// The real server, behind the test phone's network.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { phone } from '../phone';

jest.mock('socket.io-client', () => {
  const socket = { on: () => socket, off: () => socket, connect() {}, close() {} };
  return { io: () => socket };
});

async function send(config) {
  if (!phone.serverReachable) throw new Error('Network Error');
  const { method, headers, data } = config;
  const request = http.request(axios.getUri(config), { method, headers: { ...headers } });
  const [response] = await once(request.end(data && Buffer.from(data)), 'response');
  const { statusCode: status } = response;
  return { config, status, headers: response.headers, data: await text(response) };
}

/** Gives `{account, leads()}`, where the organiser's account is there from the first test on. */
export function lendRealServer() {
  let child;
  const server = {
    async leads() {
      const { serverUrl, token } = server.account;
      const headers = { Authorization: `Bearer ${token}` };
      const [response] = await once(http.get(`${serverUrl}/sync`, { headers }), 'response');
      return JSON.parse(await text(response)).changes.people.map((lead) => lead.first_name);
    },
  };
  beforeAll(async () => {
    axios.defaults.adapter = send;
    child = fork(require.resolve('../../../tests/support/lendServer.js'));
    [server.account] = await once(child, 'message');
  }, 180_000);
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
