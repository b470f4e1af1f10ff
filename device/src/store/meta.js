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

/** Lays `members` over the known ones, unless they are all. Gives true when anything changed. */
export async function updateTeam(tx, { memberId, organisation, members, isWhole }) {
  const known = await getMeta(tx, 'team');
  const earlier = known && !isWhole ? known.members : [];
  const byId = new Map([...earlier, ...members].map((member) => [member.id, member]));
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

/**
 * The server's last revision as heard by `records` and by `images`. They are kept apart because the
 * two run side by side, and a late answer to one must not vouch for what the other was told.
 */
export const getRevisions = async (tx) => (await getMeta(tx, 'revisions')) ?? {};

export const noteRevision = async (tx, heardBy, revision) =>
  setMeta(tx, 'revisions', { ...(await getRevisions(tx)), [heardBy]: revision });
