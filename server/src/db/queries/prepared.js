const statements = new Map();

/**
 * `text` as a statement that each connection parses and plans once. It is only for those whose best
 * plan never changes: one that looks up a list of keys must be planned for the table as it is.
 */
export function prepared(text) {
  if (!statements.has(text)) statements.set(text, { name: `crm_${statements.size}`, text });
  return statements.get(text);
}
