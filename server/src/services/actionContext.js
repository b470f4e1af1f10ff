import { randomUUID } from 'node:crypto';

/** Who acts, where and when, as the actions in core take it. */
export const actionContext = ({ actor, organisation }) => ({
  actor,
  organisation,
  now: new Date().toISOString(),
  newId: randomUUID,
});
