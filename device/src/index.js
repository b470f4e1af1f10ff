export { NetworkError } from './api/errors.js';
export { createServerApi } from './api/serverApi.js';
export { createDevice } from './createDevice.js';
export { rebuildStore } from './store/rebuild.js';
export { explainStoreError, isDamaged } from './store/storeErrors.js';
export { keptPicture, withReadings } from './drafts/readings.js';
export * from './drafts/review.js';
