import zlib from 'node:zlib';
import compression from 'compression';
import { Router } from 'express';
import { accountsController } from '../controllers/accounts.js';
import { healthController } from '../controllers/health.js';
import { peopleController } from '../controllers/people.js';
import { reportsController } from '../controllers/reports.js';
import { syncController } from '../controllers/sync.js';
import { organisationController } from '../controllers/team.js';
import { bearerToken as signedIn } from '../middleware/bearerToken.js';
import { formBody, imageBody, pushBody } from '../middleware/bodies.js';
import { withLargeAnswer } from '../middleware/largeAnswers.js';
import { largeBodies } from '../middleware/largeBodies.js';
import { createRoom } from '../services/room.js';
import { createThrottle } from '../services/throttle.js';

// With these, either format gives each of a page's columns its own codes.
const COMPRESSION = {
  memLevel: 6,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } },
};

export function apiRoutes(db, settings) {
  const throttle = createThrottle(db, settings);
  const accounts = accountsController(db, throttle);
  const team = organisationController(db, throttle, settings);
  const sync = syncController(db, createRoom(db, settings));
  const people = peopleController(db);
  const reports = reportsController(db);
  const withLargeBody = largeBodies(db);

  return Router()
    .use(['/sync', '/members', '/people'], compression(COMPRESSION))
    .get('/health', healthController(db, settings.log))

    .post('/auth/signup', formBody, accounts.signUp)
    .post('/auth/signin', formBody, accounts.signIn)
    .post('/auth/reset', formBody, accounts.resetWithCode)
    .post('/auth/signout', signedIn, accounts.signOut)
    .get('/account', signedIn, accounts.show)
    .patch('/account', signedIn, formBody, accounts.changeProfile)
    .post('/account/password', signedIn, formBody, accounts.replacePassword)
    .put('/account/phones/:id', signedIn, formBody, team.noteUnfinished)
    .delete('/account', signedIn, accounts.remove)

    .post('/orgs', signedIn, formBody, team.create)
    .post('/orgs/join', signedIn, formBody, team.join)
    .patch('/orgs/current', signedIn, formBody, team.change)
    .post('/orgs/current/invite-code', signedIn, team.renewInviteCode)
    .get('/members', signedIn, team.listMembers)
    .patch('/members/:id', signedIn, formBody, team.changeMember)
    .delete('/members/:id', signedIn, team.dismissMember)
    .post('/members/:id/reset-code', signedIn, team.giveResetCode)

    .get('/sync', signedIn, withLargeAnswer(db, sync.pull))
    .get('/sync/receipts', signedIn, sync.receipts)
    .post('/sync/push', signedIn, withLargeBody(pushBody, withLargeAnswer(db, sync.push)))
    .get('/people/deleted', signedIn, withLargeAnswer(db, people.listDeleted))
    .post('/people/:id/merge', signedIn, formBody, people.merge)
    .post('/images', signedIn, withLargeBody(imageBody, sync.uploadImage))
    .get('/images/:id', signedIn, withLargeAnswer(db, people.showImage))
    .get('/reports/pipeline', signedIn, reports.pipeline)
    .get('/reports/events/:id', signedIn, reports.event);
}
