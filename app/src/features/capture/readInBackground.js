import { readScan } from '@lead-capture/core';
import pLimit from 'p-limit';
import { scanImage, useReaderStatus } from '../../native/scan';

// A try is counted before it starts: if one photo is what ends the app, the others are still read.
const MOST_TRIES = 2;

/** A visitor is waiting for the latest single card. The stack follows, in the order it was taken. */
function nextUnread(drafts) {
  const unreadOf = (some) => some.flatMap(({ pictures }) => pictures).filter((one) => !one.reading);
  const stacked = unreadOf(drafts.filter(({ isStacked }) => isStacked));
  const [single] = unreadOf(drafts.filter(({ isStacked }) => !isStacked));
  return single ?? stacked.sort((a, b) => a.position - b.position)[0];
}

async function read(device, { id, draft_id: draftId, tries }) {
  if (tries >= MOST_TRIES) return device.drafts.saveReading(draftId, id, { hasFailed: true });
  await device.drafts.setTries(draftId, id, tries + 1);
  const photo = await device.drafts.imageOf(draftId, id);
  const { country } = (await device.team()).organisation;
  try {
    const { image, width, height, ...seen } = await scanImage(photo);
    const reading = { ...readScan(seen, { country }), width, height };
    await device.drafts.saveReading(draftId, id, reading, image);
  } catch (error) {
    // Any other failure is tried again, as the picture is still unread.
    if (error.code !== 'reader_not_ready') return;
    await device.drafts.setTries(draftId, id, tries);
    throw error;
  }
}

/**
 * Reads every stored photo that has no reading: new ones, those that a killed app left, and those
 * taken before the reader's files came. Gives the function that stops it.
 */
export function readInBackground(device) {
  let isStopped = false;
  const inTurn = pLimit(1);

  async function readAll() {
    while (!isStopped && useReaderStatus.getState().isReady) {
      const picture = nextUnread(await device.drafts.list());
      if (!picture) return;
      await read(device, picture);
    }
  }
  // When the store or the reader is not there, the photos wait for the next start.
  const start = () => inTurn(readAll).catch(() => {});

  const subscriptions = [
    device.subscribe(({ hasUnread }) => hasUnread && start()),
    useReaderStatus.subscribe(({ isReady }) => isReady && start()),
  ];
  start();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
