import { createDevice } from '@lead-capture/device';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { deleteDatabase, openDatabase } from '../native/database';
import { newId } from '../native/ids';
import { forgetStore, rememberStore } from './sessionStore';

/** The open device, or the error that kept it from opening. */
export const useDeviceStore = create(() => ({ device: null, error: null }));

// Opening, closing and erasing take turns: a store must be closed before it is opened again.
const inTurn = pLimit(1);

async function closeOpenDevice() {
  const { device } = useDeviceStore.getState();
  useDeviceStore.setState({ device: null, error: null });
  await device?.close();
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

export const openDevice = (session) =>
  inTurn(async () => {
    await closeOpenDevice();
    try {
      const { file } = rememberStore(session);
      useDeviceStore.setState({ device: await deviceFor({ ...session, file }) });
    } catch (error) {
      useDeviceStore.setState({ error });
    }
  });

export const closeDevice = () => inTurn(closeOpenDevice);

/** Lends `work` a store other than the open one. It has no token, so it sends nothing. */
export const withFormerDevice = (store, work) =>
  inTurn(async () => {
    const device = await deviceFor(store);
    return work(device).finally(device.close);
  });

/** Erases a store other than the open one. */
export const eraseDevice = (store) =>
  inTurn(async () => {
    await deleteDatabase(store.file);
    forgetStore(store);
  });
