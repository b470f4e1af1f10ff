import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { openLiveSocket } from '../../../device/src/api/socket.js';
import { isPull } from '../../support/wire.js';
import { lead, openRig, sync, useServer } from './rig.js';

const MINUTE = 60_000;

const setUp = useServer();

/** A phone on the real socket. `socket` repeats its events, and `nudges()` counts those heard. */
async function openLive(t, { account, disk }) {
  const socket = new EventEmitter();
  let nudges = 0;
  socket.on('onChanged', () => nudges++);
  function openSocket(options) {
    const repeating = ['onConnect', 'onDisconnect', 'onChanged'].map((name) => [
      name,
      () => {
        options[name]();
        socket.emit(name);
      },
    ]);
    return openLiveSocket({ ...options, ...Object.fromEntries(repeating) });
  }
  return Object.assign(await openRig(t, account, { disk, openSocket }), {
    socket,
    nudges: () => nudges,
  });
}

async function connect(t, rig) {
  const phone = await openLive(t, rig);
  await Promise.all([once(phone.socket, 'onConnect'), phone.sync.setOnline(true)]);
  await phone.sync.idle();
  return phone;
}

async function pullsDuring(phone, ms) {
  phone.requests.length = 0;
  await phone.wait(ms);
  return phone.requests.filter(isPull).length;
}

test('an assignment arrives over the socket, and nobody else is told anything', async (t) => {
  const { organiser, ...rigs } = await setUp(t, { sam: {}, tess: {} });
  const [sam, tess] = [await connect(t, rigs.sam), await connect(t, rigs.tess)];

  async function assignTo(phone, name) {
    await organiser.people.create(lead(name, { assignee_id: phone.id }));
    await Promise.all([once(phone.socket, 'onChanged'), sync(organiser)]);
    await phone.sync.idle();
    assert.deepEqual(await phone.names(), [name]);
  }
  await assignTo(sam, 'Noor');
  await assignTo(tess, 'Ilka');

  // A socket keeps its order, so each has by now heard all that came before it was closed.
  for (const phone of [sam, tess]) {
    await Promise.all([once(phone.socket, 'onDisconnect'), phone.api.signOut()]);
    assert.equal(phone.nudges(), 1);
  }
});

test('a save is one request, which also brings the server’s row', async (t) => {
  const rigs = await setUp(t, { sam: {} });
  const [organiser, sam] = [await connect(t, rigs.organiser), await connect(t, rigs.sam)];
  await organiser.people.create(lead('Noor'));
  await organiser.sync.idle();

  sam.requests.length = 0;
  const told = once(organiser.socket, 'onChanged');
  const { id } = await sam.people.create(lead('Noor'));
  await Promise.all([told, sam.sync.idle()]);
  assert.equal((await sam.people.get(id)).possible_duplicate, true);
  assert.deepEqual(
    sam.requests.map(({ url }) => url),
    ['/sync/push'],
  );
  await Promise.all([once(sam.socket, 'onDisconnect'), sam.api.signOut()]);
  assert.equal(sam.nudges(), 0);
});

test('it polls every 60 s while the socket is down, and not once it is back', async (t) => {
  const { server, organiser } = await setUp(t);
  const phone = await connect(t, organiser);
  assert.equal(await pullsDuring(phone, 5 * MINUTE), 0);

  const dropped = once(phone.socket, 'onDisconnect');
  const back = once(phone.socket, 'onConnect');
  await server.restart(() => dropped);
  await back;
  await phone.sync.idle();
  assert.equal(await pullsDuring(phone, 5 * MINUTE), 0);

  await organiser.sync.setOnline(true);
  assert.equal(await pullsDuring(organiser, MINUTE - 1), 0);
  assert.equal(await pullsDuring(organiser, 4 * MINUTE + 1), 5);
});

test('a socket that drops starts the polling, and the background stops it', async (t) => {
  const { organiser } = await setUp(t);
  let handlers;
  const openSocket = (given) => {
    handlers = given;
    return { reconnect() {}, close() {} };
  };
  const phone = await openRig(t, organiser.account, { openSocket });
  await phone.sync.setOnline(true);
  handlers.onConnect();
  handlers.onDisconnect();
  await phone.sync.idle();
  assert.equal(await pullsDuring(phone, 3 * MINUTE), 3);

  await phone.sync.setForeground(false);
  assert.equal(await pullsDuring(phone, 3 * MINUTE), 0);
  await phone.sync.setForeground(true);
  assert.equal(phone.requests.length, 1);
});

test('a removed member’s phone learns of it at once, and keeps its outbox', async (t) => {
  const { organiser, ...rigs } = await setUp(t, { sam: {} });
  const sam = await connect(t, rigs.sam);
  const signedOut = new Promise((resolve) =>
    sam.subscribe(({ type }) => type === 'signedOut' && resolve()),
  );
  await organiser.api.dismissMember(sam.id);
  await signedOut;
  await sam.people.create(lead('Noor'));
  assert.deepEqual(
    (await sam.outbox.list()).waiting.map(({ label }) => label),
    ['Noor'],
  );
});

test('a session that ends while its socket connects does not keep the socket', async (t) => {
  const { server, organiser } = await setUp(t);
  const { read } = server.db;
  async function readThenSignOut(...args) {
    const rooms = await read(...args);
    await organiser.api.signOut();
    return rooms;
  }
  t.mock.method(server.db, 'read', readThenSignOut, { times: 1 });

  const reason = await new Promise((onDisconnect) => {
    const socket = openLiveSocket({
      ...organiser.account,
      onConnect() {},
      onChanged() {},
      onDisconnect,
    });
    t.after(socket.close);
  });
  assert.equal(reason, 'io server disconnect');
});
