import { isOrganiser } from '@lead-capture/core';

/**
 * One transaction and whom it runs as. Queries pick how far they reach (see the row rules):
 * `own` is what the member may see, `wide` their whole organisation, `system` accounts and upkeep.
 */
export class Session {
  #tx;
  #reach;
  notices = [];

  constructor(tx, { account = null, actor = null, organisation = null, tokenHash = null } = {}) {
    this.#tx = tx;
    Object.assign(this, { account, actor, organisation, tokenHash });
    this.#reach = account ? this.#ownReach : 'system';
  }

  get #ownReach() {
    return this.actor && isOrganiser(this.actor) ? 'organisation' : 'own';
  }

  async #query(reach, text, params) {
    if (reach !== this.#reach) {
      await this.#tx.exec(`SET LOCAL crm.reach = '${reach}'`);
      this.#reach = reach;
    }
    return this.#tx.query(text, params);
  }

  own(text, params) {
    return this.#query(this.#ownReach, text, params);
  }

  wide(text, params) {
    return this.#query('organisation', text, params);
  }

  system(text, params) {
    return this.#query('system', text, params);
  }

  /** Locks an organisation that the session did not start in, and points `wide` at it. */
  async enterOrganisation(id) {
    [this.organisation] = await this.system(
      `SELECT *, set_config('crm.org_id', id::text, true) FROM organisations
       WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
    return this.organisation;
  }

  /** Tells the live connections something, once the transaction has committed. */
  afterCommit(name, detail) {
    this.notices.push([name, detail]);
  }
}
