import { HEADERS, withRows } from '@lead-capture/core';
import { noteSync } from '../db/queries/accounts.js';
import { findReceipts } from '../db/queries/receipts.js';
import { storeImage } from '../services/images.js';
import { checkHistory, pullChanges } from '../services/pull.js';
import { isItemId, pushItems } from '../services/push.js';
import { briefResult } from './pushAnswer.js';

// Enough for a few saves and their effects. More would hold up the answer that they travel with.
const ROWS_WITH_A_PUSH = 50;

// Noting a sync is a write, so one that closely follows another is left out.
const NOTE_SYNC_EVERY_MS = 20_000;
const isWorthNoting = ({ account, actor }) =>
  account.is_idle || Date.now() - new Date(actor.last_synced_at) > NOTE_SYNC_EVERY_MS;

export function syncController(db, makeRoom) {
  /** Runs `work` for a device: checks the revision that it last saw, and answers with the new one. */
  async function forDevice(transaction, req, res, work) {
    const { result, session } = await transaction(req.token, async (session) => {
      await checkHistory(session, req.get(HEADERS.revision));
      return { result: await work(session), session };
    });
    if (isWorthNoting(session)) await db.asSystem((system) => noteSync(system, session));
    res.set(HEADERS.revision, session.organisation.revision);
    res.set(HEADERS.time, new Date().toISOString());
    return result;
  }

  const readPage = (req, res, query) =>
    forDevice(db.read, req, res, (session) => pullChanges(session, query, req.syncProtocol));

  return {
    async push(req, res) {
      const { items, brief, since, socket } = req.body ?? {};
      async function work(session) {
        await makeRoom(session, 'records', req.bodyBytes ?? 0);
        session.senderSocket = socket;
        return pushItems(session, items);
      }
      const results = await forDevice(db.write, req, res, work);
      const page = since && (await readPage(req, res, { since, limit: ROWS_WITH_A_PUSH }));
      res.json({
        results: brief ? results.map((result) => briefResult(result, req.syncProtocol)) : results,
        page: page ? withRows(page) : undefined,
      });
    },

    async pull(req, res) {
      const page = await readPage(req, res, req.query);
      res.json(req.query.shape === 'columns' ? page : withRows(page));
    },

    async receipts({ token, query }, res) {
      const ids = String(query.ids).split(',').filter(isItemId);
      const receipts = await db.read(token, (session) => findReceipts(session, ids));
      res.json({ applied: [...receipts.keys()] });
    },

    async uploadImage(req, res) {
      const field = (name) => req.body?.[name] ?? req.query[name];
      const card = { personId: field('person_id'), side: field('side') };
      const bytes = req.file?.buffer ?? req.body;
      async function work(session) {
        await makeRoom(session, 'card', Buffer.isBuffer(bytes) ? bytes.length : 0);
        return storeImage(session, card, bytes);
      }
      res.json({ card_image_path: await forDevice(db.write, req, res, work) });
    },
  };
}
