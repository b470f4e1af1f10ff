// Whom to tell that there is something to pull. The row rules decide what they then get.
import { isOrganiser } from '@lead-capture/core';

export const everyone = (members) => members.filter(({ active }) => active).map(({ id }) => id);

export function watchersOf(people, members) {
  if (people.length === 0) return [];
  const managerOf = new Map(members.map(({ id, manager_id }) => [id, manager_id]));
  const watchers = new Set();
  for (const { owner_id, assignee_id, former_assignee_id, former_owner_id } of people) {
    watchers.add(owner_id).add(assignee_id).add(former_assignee_id).add(former_owner_id);
  }
  for (const id of watchers) watchers.add(managerOf.get(id));
  return everyone(members.filter((member) => isOrganiser(member) || watchers.has(member.id)));
}
