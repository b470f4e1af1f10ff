export const NO_ACCESS_MESSAGE = 'You no longer have access to this record';

/** A "no" with a reason that a user can read. `status` is its HTTP status. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get fields() {
    return this.details.fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** `field` names the one field that the rule is about, so that the rest can be sent without it. */
export const brokenRule = (code, message, field) =>
  new Refusal(422, code, message, field && { field });

export const invalidFields = (fields) =>
  new Refusal(422, 'invalid', Object.values(fields)[0], { fields });

// A 403 removes the record from the phone, so it is never used for a broken rule.
export const noAccess = (recordId) =>
  new Refusal(403, 'no_access', NO_ACCESS_MESSAGE, { record_id: recordId });

export const staleVersion = () =>
  new Refusal(409, 'stale_version', 'Someone changed this record first.');

/** Runs `work` and gives `{value}` or `{refusal}`. Any other error is a bug and is thrown on. */
export function attempt(work) {
  try {
    return { value: work() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
