import { listMembers, readInviteCode } from '../db/queries/team.js';
import { showIdentity } from '../services/identity.js';
import * as members from '../services/members.js';
import * as organisations from '../services/organisations.js';

export function teamController(db) {
  const entering = (service) => async (req, res) => {
    await db.asAccount(req.token, (session) => service(session, req.body), { writing: true });
    res.json(await db.asAccount(req.token, showIdentity));
  };

  return {
    create: entering(organisations.createOrganisation),
    join: entering(organisations.joinOrganisation),

    async change(req, res) {
      await db.write(req.token, (session) => organisations.changeOrganisation(session, req.body));
      res.json(await db.asAccount(req.token, showIdentity));
    },

    async renewInviteCode(req, res) {
      res.json({ invite_code: await db.write(req.token, organisations.renewInviteCode) });
    },

    async listMembers(req, res) {
      const team = await db.read(req.token, async (session) => ({
        members: await listMembers(session),
        invite_code: await readInviteCode(session),
      }));
      res.json(team);
    },

    async changeMember({ token, params, body }, res) {
      const member = await db.write(token, (session) =>
        members.changeMember(session, params.id, body),
      );
      res.json({ member });
    },

    async removeMember({ token, params }, res) {
      await db.write(token, (session) => members.removeMember(session, params.id));
      res.status(204).end();
    },

    async giveResetCode({ token, params }, res) {
      res.json(await db.write(token, (session) => members.giveResetCode(session, params.id)));
    },
  };
}
