// What users do, through the device's public API. Each action is `[weight, act(scene)]`, with the
// scene `{phone, device, random, ledger}`. It makes up values with `ledger.typingFor`, tells
// `ledger.givenUp` what it is about to replace, and `ledger.saved` what the app has then saved.
import { capturing } from './capturing.js';
import { closing } from './closing.js';
import { editing } from './editing.js';
import { merging } from './merging.js';
import { reviewing } from './reviewing.js';

export const USER_ACTIONS = { ...capturing, ...editing, ...merging, ...closing, ...reviewing };
