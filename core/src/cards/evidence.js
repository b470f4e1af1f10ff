/** Adds up the weights of the clues that hold. A clue is `[weight, condition or strength]`. */
export const weigh = (clues) =>
  clues.reduce((sum, [weight, strength]) => sum + weight * Number(strength || 0), 0);

/** The candidates that score above zero, best first. Equal scores keep their order. */
export const ranked = (candidates, scoreOf) =>
  candidates
    .map((candidate) => ({ ...candidate, score: scoreOf(candidate) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
