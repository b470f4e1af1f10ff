// Connectionist temporal classification: the text is known, but not where each character stands.
// So each frame learns from every way to spread the text over the frames, by how likely that way is.
import { ALPHABET, FRAME_SIZE, HOLD } from '../../app/src/native/reader/alphabet.js';

const BLANK = 0;
const FLOOR = 1e-15;

function toChances(scores) {
  let [top, total] = [-Infinity, 0];
  for (let at = 0; at < scores.length; at++) top = Math.max(top, scores[at]);
  for (let at = 0; at < scores.length; at++) total += scores[at] = Math.exp(scores[at] - top);
  for (let at = 0; at < scores.length; at++) scores[at] = scores[at] / total + FLOOR;
  return scores;
}

/** For each frame and each of the `states`, the odds of being there `before` it, and of being `able` to go there. */
function arrivals(frames, states) {
  const [before, able] = [0, 1].map(() => new Float64Array(frames.length * states.length));
  const last = new Float64Array(states.length).fill(1, 0, 1);
  let loss = 0;
  frames.forEach((chances, frame) => {
    let total = 0;
    for (let at = states.length - 1; at >= 0; at--) {
      let arrived = (before[frame * states.length + at] = last[at]);
      if (at > 0) arrived += last[at - 1];
      if (at > 1 && states[at] !== states[at - 2]) arrived += last[at - 2];
      able[frame * states.length + at] = arrived;
      total += last[at] = arrived * chances[states[at]] + last[at] * chances[HOLD];
    }
    for (let at = 0; at < states.length; at++) last[at] /= total;
    loss -= Math.log(total);
  });
  return { before, able, loss: loss - Math.log(last.at(-1) + (last.at(-2) ?? 0) + FLOOR) };
}

/** Turns a line's `scores` into their errors for `text`, in place. Gives the loss. */
export function toErrors(scores, text) {
  const frames = Array.from({ length: scores.length / FRAME_SIZE }, (_, at) =>
    toChances(scores.subarray(at * FRAME_SIZE, (at + 1) * FRAME_SIZE)),
  );
  const states = [BLANK, ...[...text].flatMap((letter) => [ALPHABET.indexOf(letter), BLANK])];
  const forwards = arrivals(frames, states);
  const backwards = arrivals(frames.toReversed(), states.toReversed()).able.reverse();
  const through = new Float64Array(states.length);
  frames.forEach((chances, frame) => {
    let [total, held] = [0, 0];
    for (let at = 0, place = frame * states.length; at < states.length; at++, place++) {
      total += through[at] = forwards.able[place] * chances[states[at]] * backwards[place];
      held += forwards.before[place] * chances[HOLD] * backwards[place];
    }
    total += held;
    chances[HOLD] -= held / total;
    // No way fits where the text has more characters than the line has frames.
    if (total > 0) states.forEach((state, at) => (chances[state] -= through[at] / total));
    else chances.fill(0);
  });
  return forwards.loss;
}
