export async function getMeta(tx, key) {
  const [row] = await tx.all('SELECT value FROM meta WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export const setMeta = (tx, key, value) =>
  tx.run('INSERT OR REPLACE INTO meta VALUES (?, ?)', [key, JSON.stringify(value ?? null)]);

/** `{me, organisation, members}` as last heard from the server. */
export async function getTeam(tx) {
  const { memberId, organisation, members } = await getMeta(tx, 'team');
  return { me: members.find(({ id }) => id === memberId), organisation, members };
}

/** Lays `members` over the known ones. Gives true when anything changed. */
export async function updateTeam(tx, { memberId, organisation, members }) {
  const known = await getMeta(tx, 'team');
  const byId = new Map(
    [...(known?.members ?? []), ...members].map((member) => [member.id, member]),
  );
  const { id, name, country, currency } = organisation;
  const team = {
    memberId: memberId ?? known.memberId,
    organisation: { id, name, country, currency },
    members: [...byId.values()],
  };
  if (JSON.stringify(team) === JSON.stringify(known)) return false;
  await setMeta(tx, 'team', team);
  return true;
}

/** Keeps the latest revision heard of. Uploads run beside the sync, so they may arrive out of order. */
export async function noteRevision(tx, revision) {
  const known = await getMeta(tx, 'revision');
  if (!known || Number.parseInt(revision, 10) > Number.parseInt(known, 10)) {
    await setMeta(tx, 'revision', revision);
  }
}
