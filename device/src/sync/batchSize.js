import { TIMEOUT_MS } from '../api/http.js';

/** Shrinks when a request proves too much for the link or the server, and grows back with ease. */
export function createBatchSize(clock, { most, least }) {
  let size = most;
  return {
    get value() {
      return size;
    },

    /** Runs `request`, which carries `amount`, and learns from how it went. */
    async measure(amount, request) {
      const started = clock.now();
      try {
        const answer = await request();
        // After a slow success, twice as much would time out.
        if (clock.now() - started < TIMEOUT_MS / 3) size = Math.min(most, size * 2);
        return answer;
      } catch (error) {
        if (error.timedOut || error.answered || error.status === 413) {
          size = Math.max(least, Math.floor(amount / 4));
        }
        throw error;
      }
    },
  };
}
