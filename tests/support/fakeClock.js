import { setImmediate } from 'node:timers/promises';

/** Lets every phone run until it waits for the network or a timer. */
export const settle = () => setImmediate();

/** A device's clock that moves only when told to. */
export function createFakeClock(start = '2026-03-02T09:00:00.000Z') {
  let time = new Date(start).getTime();
  const timers = new Set();
  const soonest = () => [...timers].sort((a, b) => a.at - b.at)[0];

  return {
    now: () => new Date(time),
    setTimeout(task, ms) {
      const timer = { task, at: time + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),

    /** Fires each timer that falls due, in order, and awaits `afterEach` after it. */
    async advance(ms, afterEach = settle) {
      const end = time + ms;
      for (let timer; (timer = soonest()) && timer.at <= end;) {
        timers.delete(timer);
        time = timer.at;
        timer.task();
        await afterEach();
      }
      time = end;
    },
  };
}
