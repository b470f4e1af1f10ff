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
