const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** Runs `task` one at a time. A call during a run makes it run once more, and waits for that. */
export function createLoop(task) {
  let running = null;
  let isWanted = false;

  async function runWhileWanted() {
    try {
      while (isWanted) {
        isWanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  return {
    run() {
      isWanted = true;
      // Begun a tick later, so that a call from within the task finds it running.
      running ??= Promise.resolve().then(runWhileWanted);
      return running;
    },
    idle: () => running,
  };
}

/** Calls `retry` after the wait that a number of failed attempts has earned. */
export function createBackoff(clock, retry) {
  let timer = null;

  function cancel() {
    if (timer) clock.clearTimeout(timer);
    timer = null;
  }

  return {
    get isWaiting() {
      return timer !== null;
    },
    wait(attempts) {
      cancel();
      const delay = RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1];
      timer = clock.setTimeout(() => {
        timer = null;
        retry();
      }, delay);
    },
    cancel,
  };
}
