import { brokenRule, noAccess } from '../refusal.js';
import { RECORD_TABLES } from '../tables/index.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/**
 * The records that a run of actions reads, with each action's changes laid over them. The server
 * fills it from PostgreSQL and the phone from SQLite; both then store what `changes()` gives.
 */
export class Rows {
  /** Takes the records by table, beside `members` and the ids of people that the actor cannot see. */
  constructor({ members = [], hiddenIds = [], ...records }) {
    this.loaded = {};
    this.changedIds = {};
    for (const table of RECORD_TABLES) {
      this[table] = byId(records[table] ?? []);
      this.loaded[table] = new Map(this[table]);
      this.changedIds[table] = new Set();
    }
    this.followUpIds = new Map();
    this.follow_ups.forEach((followUp) => this.indexFollowUp(followUp));
    this.members = members;
    this.hiddenIds = new Set(hiddenIds);
    this.moves = [];
    this.handBacks = [];
    this.duplicateChecks = new Set();
  }

  /** The record as it was before any action ran. */
  stored(id, table = 'people') {
    return this.loaded[table].get(id);
  }

  canSee(id) {
    return this.people.has(id) && !this.hiddenIds.has(id);
  }

  /** The record that `id` now lives in, after any merges. It may be deleted or out of sight. */
  keptRecord(id) {
    let person = this.people.get(id);
    while (person?.merged_into && this.people.has(person.merged_into)) {
      person = this.people.get(person.merged_into);
    }
    return person;
  }

  /** Where work on `id` lands: its `keptRecord`. The actor must see `id`, and may not see that. */
  targetOf(id) {
    if (!this.canSee(id)) throw noAccess(id);
    return this.keptRecord(id);
  }

  /** The live target of work that only adds, which a merge may have put out of the actor's sight. */
  targetToAddTo(id) {
    const person = this.targetOf(id);
    if (person.deleted_at) throw brokenRule('deleted', 'This record was deleted meanwhile.');
    return person;
  }

  /** The live target of work that changes it or copies from it. */
  liveTargetOf(id) {
    const person = this.targetToAddTo(id);
    if (this.canSee(person.id)) return person;
    throw brokenRule('merge', "This record was merged into a colleague's meanwhile.");
  }

  /** A live record in sight, or undefined: for references that may have gone meanwhile. */
  findLive(id) {
    const person = this.keptRecord(id);
    return person && !person.deleted_at && this.canSee(person.id) ? person : undefined;
  }

  liveEvent(id) {
    const event = this.events.get(id);
    return event?.deleted_at ? undefined : event;
  }

  followUpsOf(personId) {
    return [...(this.followUpIds.get(personId) ?? [])]
      .map((id) => this.follow_ups.get(id))
      .filter(({ person_id }) => person_id === personId);
  }

  entriesOf(personId) {
    return [...this.timeline_entries.values()].filter(({ person_id }) => person_id === personId);
  }

  indexFollowUp({ id, person_id }) {
    if (!this.followUpIds.has(person_id)) this.followUpIds.set(person_id, new Set());
    this.followUpIds.get(person_id).add(id);
  }

  leadsLinkedTo(contactId) {
    return [...this.people.values()].filter((person) => person.contact_id === contactId);
  }

  apply(changes) {
    for (const [table, ids] of Object.entries(this.changedIds)) {
      for (const record of changes[table] ?? []) {
        this[table].set(record.id, record);
        ids.add(record.id);
      }
    }
    for (const id of changes.duplicateChecks ?? []) this.duplicateChecks.add(id);
    changes.follow_ups?.forEach((followUp) => this.indexFollowUp(followUp));
    if (changes.move) this.moveHistory(changes.move);
    if (changes.handBack) this.handBacks.push(changes.handBack);
  }

  moveHistory({ from, to }) {
    this.moves.push({ from, to });
    for (const followUp of this.followUpsOf(from)) {
      const moved = { ...followUp, person_id: to };
      this.follow_ups.set(moved.id, moved);
      this.indexFollowUp(moved);
    }
    for (const entry of this.entriesOf(from)) {
      this.timeline_entries.set(entry.id, { ...entry, person_id: to });
    }
  }

  changes(table) {
    return [...this.changedIds[table]].map((id) => this[table].get(id));
  }
}
