import { createDevice } from '@lead-capture/device';
import { create } from 'zustand';
import { deleteDatabase, openDatabase } from '../native/database';
import { newId } from '../native/ids';

/** The open device, or the error that kept it from opening. */
export const useDeviceStore = create(() => ({ device: null, error: null }));

// Each account has its own store, so the next person on the phone neither sees nor sends it.
// The browser's SQLite takes paths of at most 64 characters.
const storeName = ({ member, organisation }) => `${member.id}-${organisation.id.slice(0, 8)}.db`;

// Opening, closing and erasing take turns: a store must be closed before it is opened again.
let turns = Promise.resolve();
const inTurn = (work) => (turns = turns.then(work, work));

async function closeOpenDevice() {
  const { device } = useDeviceStore.getState();
  useDeviceStore.setState({ device: null, error: null });
  await device?.close();
}

export const openDevice = (session) =>
  inTurn(async () => {
    await closeOpenDevice();
    let sql;
    try {
      sql = await openDatabase(storeName(session));
      useDeviceStore.setState({ device: await createDevice({ ...session, sql, newId }) });
    } catch (error) {
      useDeviceStore.setState({ error });
      await sql?.close();
    }
  });

export const closeDevice = () => inTurn(closeOpenDevice);

export const eraseDevice = (session) =>
  inTurn(async () => {
    await closeOpenDevice();
    await deleteDatabase(storeName(session));
  });
