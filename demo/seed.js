import { createServerApi } from '@lead-capture/device';
import { ORGANISATION, PASSWORD, TEAM } from './sampleTeam.js';
import { sampleWork } from './sampleWork.js';

async function signUp(serverUrl, person) {
  const account = { email: person.email, password: PASSWORD, display_name: person.name };
  const { token, member } = await createServerApi({ serverUrl }).signUp(account);
  return { ...person, id: member.id, api: createServerApi({ serverUrl, token }) };
}

async function createTeam(serverUrl) {
  const team = await Promise.all(TEAM.map((person) => signUp(serverUrl, person)));
  const [founder, ...others] = team;
  const { organisation } = await founder.api.createOrganisation(ORGANISATION);
  for (const { api, id, role, manager } of others) {
    await api.joinOrganisation({ invite_code: organisation.invite_code });
    const manager_id = team.find(({ name }) => name === manager).id;
    await founder.api.changeMember(id, { role, manager_id });
  }
  return team;
}

async function push({ by, items }) {
  const { results } = await by.api.push(items);
  const refused = results.find(({ status }) => status !== 200);
  if (refused) throw new Error(`The server refused sample data: ${refused.error.message}`);
}

/** Fills an empty server with the sample, through its API and as the people who did the work. */
export async function seed(serverUrl, now) {
  const team = await createTeam(serverUrl);
  for (const batch of sampleWork(team, now)) await push(batch);
}
