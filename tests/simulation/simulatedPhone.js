import { createDevice } from '@lead-capture/device';
import { settle } from '../support/fakeClock.js';
import { openSqlite } from '../support/phone.js';
import { openSession } from './team.js';

const HOUR = 3_600_000;
const SKEWS = [0, 0, -3 * HOUR, 3 * HOUR, -9000 * HOUR, 200_000 * HOUR];
const never = () => new Promise(() => {});

/** A phone whose SQLite outlives its app, which can be killed before any statement. */
export class SimulatedPhone {
  /** Null while the app is not running. */
  device = null;
  socket = null;
  token = null;
  isOnline = true;
  /** Undo functions of the toasts that are showing. */
  undos = [];
  disk = openSqlite();
  /** Set by each statement that may write, so that an unchanged store need not be checked again. */
  isChanged = false;
  #statementsLeft = Infinity;
  #life = { isOver: true };

  constructor(world, name, member) {
    Object.assign(this, { world, name, member, skew: world.random.pick(SKEWS) });
  }

  #sqlFor(life) {
    const guarded = (method) => async (text, params) => {
      if (!life.isOver && this.#statementsLeft-- === 0) this.kill();
      if (life.isOver) return never();
      this.isChanged ||= !text.startsWith('SELECT');
      return this.disk[method](text, params).catch((error) => {
        this.world.bugs.push(error);
        throw error;
      });
    };
    return { exec: guarded('exec'), run: guarded('run'), all: guarded('all') };
  }

  #clockFor(life) {
    const { clock } = this.world;
    return {
      now: () => new Date(clock.now().getTime() + this.skew),
      setTimeout: (task, ms) => clock.setTimeout(() => life.isOver || task(), ms),
      clearTimeout: clock.clearTimeout,
    };
  }

  async start() {
    this.kill();
    const { server, team, network, random } = this.world;
    const life = (this.#life = { isOver: false });
    this.device = await createDevice({
      sql: this.#sqlFor(life),
      clock: this.#clockFor(life),
      adapter: network.adapterFor(this),
      newId: random.uuid,
      serverUrl: server.url,
      // With no token it could only capture, and its outbox could not be checked.
      token: this.token ?? 'ended',
      // Its real time of joining would make runs differ.
      member: { ...this.member, created_at: undefined },
      organisation: team.organisation,
      openSocket: (handlers) => {
        this.socket = handlers;
        return { reconnect() {}, close: () => (this.socket = null) };
      },
    });
    this.device.subscribe(({ type }) => {
      if (type === 'signedOut') this.token = null;
    });
    this.setOnline(this.isOnline);
    await settle();
  }

  async signIn() {
    this.token = await openSession(this.world.server, this.member.id);
    await this.start();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.device?.sync.setOnline(isOnline);
  }

  moveClock(hours) {
    this.skew += hours * HOUR;
  }

  killAfter(statements) {
    this.#statementsLeft = statements;
  }

  /** As the system would: nothing is closed, and SQLite undoes an open transaction. */
  kill() {
    this.#life.isOver = true;
    this.#statementsLeft = Infinity;
    Object.assign(this, { device: null, socket: null, undos: [] });
    this.world.network.abandonAllOf(this);
    // This fails when no transaction is open.
    this.disk.exec('ROLLBACK').catch(() => {});
  }
}
