/** Gives `inTurn(key, task)`, which runs at most `width` tasks of one key at a time, in order. */
export function createTurns(width) {
  const lines = new Map();

  return async function inTurn(key, task) {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < width) line.running += 1;
    else await new Promise((resolve) => line.waiting.push(resolve));

    try {
      return await task();
    } finally {
      const next = line.waiting.shift();
      if (next) next();
      else line.running -= 1;
      if (line.running === 0) lines.delete(key);
    }
  };
}
