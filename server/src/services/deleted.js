import { brokenRule } from '@lead-capture/core';
import { findDeleted } from '../db/queries/deleted.js';

const PAGE_SIZE = 250;

export async function listDeleted(session, { offset = '0' }) {
  if (!/^\d{1,9}$/.test(offset)) throw brokenRule('invalid', 'offset must be a whole number.');
  const found = await findDeleted(session, { offset: Number(offset), limit: PAGE_SIZE + 1 });
  return { people: found.slice(0, PAGE_SIZE), more: found.length > PAGE_SIZE };
}
