// Whom to tell that there is something to pull. The row rules decide what they then get.
import { sightOf } from '@lead-capture/core';

export const everyone = (members) => members.filter(({ active }) => active).map(({ id }) => id);

export function watchersOf(people, members) {
  const { canSee } = sightOf(members);
  return everyone(members).filter((id) => people.some((person) => canSee(id, person)));
}
