export { createDuplicateIndex } from './duplicateIndex.js';
export { CROWD, findDuplicates } from './findDuplicates.js';
export { keysOf, termsOf } from './keys.js';
export { PAIRING_FIELDS } from './knownPairs.js';
export { adviseMerge } from './mergeAdvice.js';
export { byCapture } from './mergePlan.js';
export { namesDiffer } from './names.js';
export { profileOf } from './profile.js';
