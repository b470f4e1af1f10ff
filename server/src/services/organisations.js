import { randomUUID } from 'node:crypto';
import {
  brokenRule,
  isOrganiser,
  joinSchema,
  normalisePhone,
  organisationChangeSchema,
  organisationSchema,
  readForm,
  Refusal,
  Rows,
} from '@lead-capture/core';
import { attachAccount } from '../db/queries/accounts.js';
import { findNationalPhones, findPeople } from '../db/queries/records.js';
import { publish } from '../db/queries/revisions.js';
import * as team from '../db/queries/team.js';
import { requireOrganiser } from './access.js';
import { everyone } from './audience.js';
import { saveMembers } from './members.js';
import { newCode } from './secrets.js';
import { storeRows } from './storeRows.js';

const alreadyMember = () => brokenRule('already_member', 'You already belong to an organisation.');

async function admit(session, role) {
  const { account, organisation } = session;
  if (!(await attachAccount(session, account.id, organisation.id))) throw alreadyMember();
  const members = await team.listMembers(session);
  const earlier = members.find(({ id }) => id === account.id);
  const { id, email, display_name } = account;
  const member = {
    manager_id: null,
    created_at: new Date().toISOString(),
    ...earlier,
    ...{ id, email, display_name, role, org_id: organisation.id, active: true },
  };
  await saveMembers(session, members, [member]);
}

export async function createOrganisation(session, body) {
  if (session.actor) throw alreadyMember();
  const id = randomUUID();
  await team.insertOrganisation(session, { id, ...readForm(organisationSchema, body) });
  await session.enterOrganisation(id);
  await team.saveInviteCode(session, newCode());
  await admit(session, 'organiser');
}

export function refuseToCreate() {
  const message = 'This server takes no new organisations. Join yours with its invite code.';
  throw new Refusal(403, 'closed', message);
}

export async function joinOrganisation(session, body) {
  if (session.actor) throw alreadyMember();
  const { invite_code } = readForm(joinSchema, body);
  const id = await team.findInvitingOrganisation(session, invite_code);
  // The code may have been withdrawn while the organisation's lock was awaited.
  const isInvited =
    id &&
    (await session.enterOrganisation(id)) &&
    (await team.findInvitingOrganisation(session, invite_code));
  if (!isInvited) {
    const message = 'No organisation has this invite code. Ask your organiser for the current one.';
    throw new Refusal(422, 'wrong_code', message, { fields: { invite_code: message } });
  }
  await admit(session, 'staff');
}

// Numbers typed without a country code were read in the old country.
async function rereadPhones(session, members, country) {
  const fresh = (await findNationalPhones(session))
    .map(({ id, phone, phone_norm }) => ({
      id,
      was: phone_norm,
      now: normalisePhone(phone, country),
    }))
    .filter(({ was, now }) => now && now !== was);
  const ids = fresh.map(({ id }) => id);
  const rows = new Rows({ people: await findPeople(session, 'id', ids), members });
  const people = fresh.map(({ id, now }) => ({ ...rows.people.get(id), phone_norm: now }));
  rows.apply({ people, duplicateChecks: ids });
  await storeRows(session, rows);
}

export async function changeOrganisation(session, body) {
  requireOrganiser(session);
  const changed = { ...session.organisation, ...readForm(organisationChangeSchema, body) };
  const members = await team.listReportingLines(session);
  await team.saveOrganisation(session, changed);
  if (changed.country !== session.organisation.country) {
    await rereadPhones(session, members, changed.country);
  }
  await publish(session, everyone(members));
}

export async function renewInviteCode(session) {
  requireOrganiser(session);
  const code = newCode();
  await team.saveInviteCode(session, code);
  const members = await team.listReportingLines(session);
  await publish(session, everyone(members.filter(isOrganiser)));
  return code;
}
