// The device's HTTP client over React Native's own XMLHttpRequest, which passes bytes as base64.
import { HEADERS } from '@lead-capture/core';
import Networking from 'react-native/Libraries/Network/RCTNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const events = new (require('node:events'))();
  const addListener = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  return { __esModule: true, default: { events, addListener, sendRequest: jest.fn() } };
});

// axios looks for XMLHttpRequest as it loads.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const convertBody = require('react-native/Libraries/Network/convertRequestBody').default;
const { createServerApi } = require('@lead-capture/device');

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80, 0xfe, 0xd9]).toString('base64');
const OUR_HEADERS = { [HEADERS.server]: '1', [HEADERS.protocol]: '2' };
const api = createServerApi({ serverUrl: 'https://crm.example', token: 'secret' });

/** Answers the next request with `answer`, and gives what the native side was asked to send. */
function answerWith(answer) {
  const sent = {};
  Networking.sendRequest.mockImplementationOnce(
    async (_method, _name, url, headers, data, responseType, _updates, _timeout, onStarted) => {
      Object.assign(sent, { url, headers, responseType, body: convertBody(data) });
      await onStarted(1);
      Networking.events.emit('didReceiveNetworkResponse', [1, 200, OUR_HEADERS, url]);
      Networking.events.emit('didReceiveNetworkData', [1, answer]);
      Networking.events.emit('didCompleteNetworkResponse', [1, null, false]);
    },
  );
  return sent;
}

test('an image goes up byte for byte, with the content type that Android insists on', async () => {
  const sent = answerWith('{"card_image_path": "/images/1"}');
  expect(await api.uploadImage('1', JPEG)).toMatchObject({ card_image_path: '/images/1' });
  expect(sent.body).toEqual({ base64: JPEG });
  expect(sent.headers['content-type']).toBe('image/jpeg');
});

test('an image comes down byte for byte', async () => {
  const sent = answerWith(JPEG);
  expect(await api.downloadImage('/images/1')).toBe(JPEG);
  expect(sent.responseType).toBe('base64');
});
