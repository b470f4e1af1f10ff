import { endSession } from '../db/queries/accounts.js';
import { changeProfile, deleteAccount } from '../services/account.js';
import * as auth from '../services/auth.js';
import { showIdentity } from '../services/identity.js';
import { clearUpAfterLeavers } from '../services/leavers.js';

export function accountsController(db, throttle) {
  const change = (req, work) => db.asAccount(req.token, work, { writing: true });
  const show = async (req, res) => res.json(await db.asAccount(req.token, showIdentity));

  return {
    signUp: async (req, res) => res.json(await auth.signUp(db, throttle(req.ip), req.body)),
    signIn: async (req, res) => res.json(await auth.signIn(db, throttle(req.ip), req.body)),
    resetWithCode: async (req, res) =>
      res.json(await auth.resetWithCode(db, throttle(req.ip), req.body)),
    show,

    async signOut(req, res) {
      await change(req, (session) => endSession(session, session.tokenHash));
      res.status(204).end();
    },

    async changeProfile(req, res) {
      await change(req, (session) => changeProfile(session, req.body));
      await show(req, res);
    },

    async replacePassword(req, res) {
      await auth.replacePassword(db, throttle(req.ip), req.token, req.body);
      res.status(204).end();
    },

    async remove(req, res) {
      const { id } = await db.holderOf(req.token);
      for (const orgId of await change(req, deleteAccount))
        await clearUpAfterLeavers(db, orgId, id);
      res.status(204).end();
    },
  };
}
