import pLimit from 'p-limit';

/**
 * Gives `inTurn(key, task)`, which runs at most `width` tasks of one key at a time, in order.
 * `inTurn.count(key)` is how many of them run or wait.
 */
export function createTurns(width) {
  const lines = new Map();

  async function inTurn(key, task) {
    const line = lines.get(key) ?? { enqueue: pLimit(width), count: 0 };
    lines.set(key, line);
    line.count += 1;
    try {
      return await line.enqueue(task);
    } finally {
      line.count -= 1;
      if (line.count === 0) lines.delete(key);
    }
  }

  return Object.assign(inTurn, { count: (key) => lines.get(key)?.count ?? 0 });
}
