import { openFromMore } from './auth.js';
import { row, screen } from './people.js';

export const openTeam = (page) => openFromMore(page, 'Team');

export async function readCode(scope) {
  return scope.getByText(/^[A-Z0-9]{8}$/).textContent();
}

export const inviteCode = (page) =>
  readCode(screen(page).getByRole('group', { name: 'Invite code' }));

/** From Team, as an organiser. */
export async function openMember(page, name) {
  await row(page, name).click();
  await screen(page).getByRole('heading', { name: 'Member', exact: true }).waitFor();
}
