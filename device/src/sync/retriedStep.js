const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

const delayAfter = (attempts) => RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1];

/** A step of sync with its last failure, and the wait that failures have earned it. */
export function createRetriedStep(work, { clock, canSync, onDue }) {
  let wait = null;
  let failuresInARow = 0;

  function startWait({ attempts = failuresInARow, details }) {
    const delay = details?.retry_after * 1000 || delayAfter(attempts);
    const timer = clock.setTimeout(() => {
      wait = null;
      onDue();
    }, delay);
    wait = { timer, endsAt: new Date(clock.now().getTime() + delay).toISOString() };
  }

  /** The work has got somewhere, so its last failure is history. */
  function onProgress() {
    step.failure = null;
    failuresInARow = 0;
    step.skipWait();
  }

  const step = {
    /** The error of the last run, or null. */
    failure: null,

    /** When the wait ends, or null when there is none. */
    get nextTryAt() {
      return wait?.endsAt ?? null;
    },

    skipWait() {
      if (wait) clock.clearTimeout(wait.timer);
      wait = null;
    },

    /**
     * Gives `{result}` when it worked, else null. A try that `isFree` uses up no attempt, and its
     * failure leaves the wait as it is.
     */
    async run(options) {
      if (!options?.isFree) step.skipWait();
      try {
        const result = await work({ ...options, onProgress });
        onProgress();
        return { result };
      } catch (error) {
        step.failure = error;
        if (wait || !canSync()) return null;
        failuresInARow++;
        startWait(error);
        return null;
      }
    },
  };
  return step;
}
