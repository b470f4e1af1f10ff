import { idsOf } from './sql.js';

export const draftIds = async (tx) => idsOf(await tx.all('SELECT id FROM drafts'));
