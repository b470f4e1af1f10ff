import { Router } from 'express';
import { accountsController } from '../controllers/accounts.js';
import { recordsController } from '../controllers/records.js';
import { teamController } from '../controllers/team.js';
import { bearerToken as signedIn } from '../middleware/bearerToken.js';
import { formBody, imageBody, pushBody } from '../middleware/bodies.js';

export function apiRoutes(db) {
  const accounts = accountsController(db);
  const team = teamController(db);
  const records = recordsController(db);

  return Router()
    .get('/health', async (_req, res) => res.json(await db.asSystem(() => ({ status: 'ok' }))))

    .post('/auth/signup', formBody, accounts.signUp)
    .post('/auth/signin', formBody, accounts.signIn)
    .post('/auth/reset', formBody, accounts.resetPassword)
    .post('/auth/signout', signedIn, accounts.signOut)
    .get('/account', signedIn, accounts.show)
    .patch('/account', signedIn, formBody, accounts.changeProfile)
    .post('/account/password', signedIn, formBody, accounts.changePassword)
    .delete('/account', signedIn, accounts.remove)

    .post('/orgs', signedIn, formBody, team.create)
    .post('/orgs/join', signedIn, formBody, team.join)
    .patch('/orgs/current', signedIn, formBody, team.change)
    .post('/orgs/current/invite-code', signedIn, team.renewInviteCode)
    .get('/members', signedIn, team.listMembers)
    .patch('/members/:id', signedIn, formBody, team.changeMember)
    .delete('/members/:id', signedIn, team.removeMember)
    .post('/members/:id/reset-code', signedIn, team.giveResetCode)

    .get('/sync', signedIn, records.pull)
    .post('/sync/push', signedIn, pushBody, records.push)
    .post('/people/:id/merge', signedIn, formBody, records.merge)
    .post('/images', signedIn, imageBody, records.uploadImage)
    .get('/images/:id', signedIn, records.showImage)
    .get('/reports/pipeline', signedIn, records.pipelineReport)
    .get('/reports/events/:id', signedIn, records.eventReport);
}
