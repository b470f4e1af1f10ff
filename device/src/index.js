export { NetworkError } from './api/errors.js';
export { createServerApi } from './api/serverApi.js';
export { createDevice } from './createDevice.js';
