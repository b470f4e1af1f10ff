import { getMeta, setMeta } from './meta.js';

export const setUnsavedFollowUp = (tx, typed) => setMeta(tx, 'unsavedFollowUp', typed);

/** Null too when the app was ended between saving it and forgetting it. */
export async function getUnsavedFollowUp(tx) {
  const typed = await getMeta(tx, 'unsavedFollowUp');
  const saved = await tx.all('SELECT 1 FROM history WHERE id = ?', [typed?.id ?? null]);
  return saved.length > 0 ? null : typed;
}
