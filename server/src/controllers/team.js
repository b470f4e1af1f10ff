import { listMembers, readInviteCode } from '../db/queries/team.js';
import { showIdentity } from '../services/identity.js';
import { clearUpAfterLeavers } from '../services/leavers.js';
import * as members from '../services/members.js';
import * as organisations from '../services/organisations.js';
import { noteUnfinished, withUnfinishedTotals } from '../services/unfinished.js';

export function organisationController(db, throttle, { isOpen }) {
  const enter = (req, service) =>
    db.asAccount(req.token, (session) => service(session, req.body), { writing: true });

  return {
    async create(req, res) {
      await enter(req, isOpen ? organisations.createOrganisation : organisations.refuseToCreate);
      res.json(await db.asAccount(req.token, showIdentity));
    },

    async join(req, res) {
      const { id } = await db.holderOf(req.token);
      await throttle(req.ip).guess('invite code', { id }, () =>
        enter(req, organisations.joinOrganisation),
      );
      res.json(await db.asAccount(req.token, showIdentity));
    },

    async change(req, res) {
      await db.write(req.token, (session) => organisations.changeOrganisation(session, req.body));
      res.json(await db.asAccount(req.token, showIdentity));
    },

    async renewInviteCode(req, res) {
      res.json({ invite_code: await db.write(req.token, organisations.renewInviteCode) });
    },

    async listMembers(req, res) {
      const team = await db.read(req.token, async (session) => ({
        members: (await listMembers(session)).map(withUnfinishedTotals),
        invite_code: await readInviteCode(session),
      }));
      res.json(team);
    },

    async noteUnfinished({ token, params, body }, res) {
      await db.write(token, (session) => noteUnfinished(session, params.id, body));
      res.status(204).end();
    },

    async changeMember({ token, params, body }, res) {
      const member = await db.write(token, (session) =>
        members.changeMember(session, params.id, body),
      );
      res.json({ member });
    },

    async dismissMember({ token, params }, res) {
      const remover = await db.write(token, async (session) => {
        await members.dismissMember(session, params.id);
        return session.actor;
      });
      await clearUpAfterLeavers(db, remover.org_id, remover.id);
      res.status(204).end();
    },

    async giveResetCode({ token, params }, res) {
      res.json(await db.write(token, (session) => members.giveResetCode(session, params.id)));
    },
  };
}
