import { countCaptures, flaggedAmong } from '../store/people.js';
import { unconfirmedCaptureIds } from '../store/unsent.js';

function midnightBefore(now) {
  const midnight = new Date(now);
  midnight.setHours(0, 0, 0, 0);
  return midnight.toISOString();
}

/** What the person at the stand is told about their own captures. */
export function captures({ store, clock, memberId }) {
  return {
    savedToday: () => store.read((tx) => countCaptures(tx, memberId, midnightBefore(clock.now()))),

    /** The ids of captures that no pull has brought back yet. */
    unconfirmed: () => store.read(unconfirmedCaptureIds),

    /** Those of `ids` that the server has flagged as a possible duplicate. */
    flagged: (ids) => store.read((tx) => flaggedAmong(tx, ids)),
  };
}
