import { createDevice, explainStoreError, rebuildStore } from '@lead-capture/device';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { deleteDatabase, openDatabase } from '../native/database';
import { newId } from '../native/ids';
import { forgetStore, moveStore, rememberStore } from './sessionStore';

/** The open device, or the error that kept it from opening. */
export const useDeviceStore = create(() => ({ device: null, error: null }));

// Opening, closing and erasing take turns: a store must be closed before it is opened again.
const inTurn = pLimit(1);

// Opened by the background task while no screen has one. Screens that start meanwhile close it.
let unseenDevice = null;

async function closeUnseenDevice() {
  const device = unseenDevice;
  unseenDevice = null;
  await device?.close();
}

async function closeOpenDevice(state = { error: null }) {
  const { device } = useDeviceStore.getState();
  useDeviceStore.setState({ ...state, device: null });
  await device?.close();
  await closeUnseenDevice();
}

async function deviceFor({ file, ...session }) {
  const sql = await openDatabase(file);
  try {
    return await createDevice({ ...session, sql, newId });
  } catch (error) {
    await sql.close();
    throw error;
  }
}

async function openFor(session) {
  await closeOpenDevice();
  try {
    const { file } = rememberStore(session);
    useDeviceStore.setState({ device: await deviceFor({ ...session, file }) });
  } catch (error) {
    useDeviceStore.setState({ error: explainStoreError(error) });
  }
}

export const openDevice = (session) => inTurn(openFor, session);

/** Two names take turns, so a rebuild that was cut off leaves nothing behind for good. */
const otherName = (file) => (file.startsWith('r-') ? file.slice(2) : `r-${file}`);

async function copyInto(file, from, session) {
  await deleteDatabase(file);
  const fresh = await openDatabase(file);
  const damaged = await openDatabase(from).catch(() => null);
  try {
    return await rebuildStore({ ...session, damaged, fresh, newId });
  } finally {
    await damaged?.close();
    await fresh.close();
  }
}

/** Replaces a damaged store. It goes only once the new one is whole. True when no work was lost. */
export const rebuildDevice = (session) =>
  inTurn(async () => {
    await closeOpenDevice({});
    const store = rememberStore(session);
    const file = otherName(store.file);
    const isWhole = await copyInto(file, store.file, session);
    await moveStore(store, file);
    await deleteDatabase(store.file);
    await openFor(session);
    return isWhole;
  });

export const closeDevice = () => inTurn(closeOpenDevice);

async function findOrOpen(session) {
  const open = useDeviceStore.getState().device ?? unseenDevice;
  if (open) return open;
  unseenDevice = await deviceFor({ ...session, file: rememberStore(session).file });
  unseenDevice.sync.setForeground(false);
  return unseenDevice;
}

/** Lends `work` the session's device: the screens' if they have one, so that only one is open. */
export async function withSessionDevice(session, work) {
  const device = await inTurn(findOrOpen, session);
  return work(device).finally(() => inTurn(closeUnseenDevice));
}

/** Lends `work` a store other than the open one. It stays offline, so it sends nothing. */
export const withFormerDevice = (store, token, work) =>
  inTurn(async () => {
    const device = await deviceFor({ ...store, token });
    return work(device).finally(device.close);
  });

/** Erases a store other than the open one. */
export const eraseDevice = (store) =>
  inTurn(async () => {
    await deleteDatabase(store.file);
    forgetStore(store);
  });
