import { createHash } from 'node:crypto';

/** Every choice of a run comes from here, so a seed always plays out the same way. */
export function createRandom(seed) {
  let draws = 0;
  const draw = () => createHash('sha256').update(`${seed} ${draws++}`).digest();
  const fraction = () => draw().readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(fraction() * count);

  return {
    below,
    chance: (probability) => fraction() < probability,
    pick: (values) => values[below(values.length)],

    /** A key of `weights`, each as often as its value says. */
    weighted(weights) {
      const entries = Object.entries(weights);
      let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)[0];
    },

    uuid: () =>
      draw()
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
