// Holds every request and reply until the simulation moves it, so any order can happen and the
// server sees one request at a time.
import { foreignPage, serverFailure, timedOut, unreachable } from '../support/wire.js';

const REQUEST_FAULTS = { drop: 2, repeat: 2, delay: 2, fail: 1, signInPage: 2 };
const REPLY_FAULTS = { drop: 4, fail: 1, cutShort: 1 };

/** `deliver(config, {phone, known, isLate})` takes a request to the server and gives its reply. */
export function createNetwork({ random, arrivals, deliver, note }) {
  const inFlight = new Set();

  function end(exchange, outcome) {
    inFlight.delete(exchange);
    if (outcome instanceof Error) exchange.reject(outcome);
    else exchange.resolve(outcome);
  }

  /** Nobody waits for it any more. A write may still reach the server, long after its retry. */
  function orphan(exchange) {
    exchange.isLate = true;
    if (exchange.reply || exchange.config.method === 'get') inFlight.delete(exchange);
  }

  function abandon(exchange) {
    orphan(exchange);
    exchange.reject(timedOut());
  }

  async function moveRequest(exchange, fault) {
    const { config } = exchange;
    if (fault === 'drop') return end(exchange, unreachable());
    if (fault === 'delay') return abandon(exchange);
    if (fault === 'fail') return end(exchange, serverFailure(config, random.pick([500, 503])));
    if (fault === 'signInPage') {
      return end(exchange, foreignPage(config, random.pick([200, 302, 401, 403, 502])));
    }
    if (fault === 'repeat') await deliver(config, exchange);
    exchange.reply = await deliver(config, exchange);
    if (exchange.isLate) inFlight.delete(exchange);
  }

  function moveReply(exchange, fault) {
    const { config, reply } = exchange;
    if (fault === 'drop') return end(exchange, unreachable());
    if (fault === 'fail') return end(exchange, serverFailure(config));
    if (fault === 'cutShort' && typeof reply.data === 'string') {
      return end(exchange, { ...reply, data: reply.data.slice(0, -10) });
    }
    return end(exchange, reply);
  }

  async function move(exchange, faultRate) {
    const { phone, config, reply } = exchange;
    const fault =
      random.chance(faultRate) && random.weighted(reply ? REPLY_FAULTS : REQUEST_FAULTS);
    if (fault) note(`${phone.name} ${config.url} ${reply ? 'reply' : 'request'}`, fault);
    await (reply ? moveReply : moveRequest)(exchange, fault);
  }

  return {
    adapterFor: (phone) => (config) =>
      new Promise((resolve, reject) => {
        const known = arrivals.knownNow();
        const exchange = { phone, config, known, resolve, reject, reply: null, isLate: false };
        config.signal.addEventListener('abort', () => abandon(exchange));
        inFlight.add(exchange);
      }),

    /** For a phone that died: nobody will hear the replies. */
    abandonAllOf(phone) {
      for (const exchange of inFlight) if (exchange.phone === phone) orphan(exchange);
    },

    get isQuiet() {
      return inFlight.size === 0;
    },

    /** Moves one request or reply on. Late ones tend to linger. */
    async step(faultRate) {
      const all = [...inFlight];
      const awaited = all.filter(({ isLate }) => !isLate);
      const exchange = random.pick(awaited.length > 0 && random.chance(0.9) ? awaited : all);
      if (exchange) await move(exchange, faultRate);
    },
  };
}
