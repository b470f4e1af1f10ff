import { liveEvents } from '../store/syncedRows.js';
import { editableValues, updatePayload } from './payloads.js';
import { perform } from './perform.js';

const latestFirst = (a, b) => (a.start_date + a.id < b.start_date + b.id ? 1 : -1);

export function events(parts) {
  const { store, commit, newId } = parts;
  const act = (op, payload) => commit((tx) => perform(tx, parts, { table: 'events', op, payload }));

  return {
    list: async () => (await store.read(liveEvents)).sort(latestFirst),

    create: (values, { id = newId() } = {}) =>
      act('insert', { ...editableValues('events', values), id }),

    async update(before, values) {
      const payload = updatePayload('events', before, values, {});
      return payload ? act('update', payload) : before;
    },

    remove: (id) => act('delete', { id }),
  };
}
