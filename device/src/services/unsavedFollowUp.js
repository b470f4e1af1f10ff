import { getUnsavedFollowUp, setUnsavedFollowUp } from '../store/unsavedFollowUp.js';

/** The follow-up that is being typed: any JSON with its `id`, or null. It outlasts the session. */
export const unsavedFollowUp = ({ store }) => ({
  get: () => store.read(getUnsavedFollowUp),
  set: (typed) => store.write((tx) => setUnsavedFollowUp(tx, typed)),
});
