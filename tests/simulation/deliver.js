// Takes a request to the server, and notes and checks what comes of it.
import assert from 'node:assert/strict';
import { subjectsOf } from '@lead-capture/core';
import { isPull, isPush, pushedItems } from '../support/wire.js';
import { numbersIn, typedIn } from './ledger.js';

function noteResults(world, reply, exchange) {
  const items = pushedItems(reply.config);
  return JSON.parse(reply.data).results.map(({ status }, index) => {
    const { table, op, payload } = items[index];
    if (exchange.isLate && status === 200) world.appliedLate.add(payload.id);
    if (status === 200) world.arrivals.noteApplied(items[index], exchange);
    world.count(`item answered ${status}`);
    const ids = subjectsOf(items[index]).map((id) => id.slice(0, 8));
    const values = [...numbersIn(typedIn(items[index]))].map((number) => `#${number}`);
    return [`\n  ${status} ${table}.${op}`, ...ids, ...values].join(' ');
  });
}

// A follow-up that is logged after a capture was merged on the phone is sent for that capture.
function noteFollowUpHomes({ ledger }, config) {
  for (const { table, op, payload } of pushedItems(config)) {
    if (table !== 'follow_ups' || op !== 'insert') continue;
    for (const number of numbersIn(payload)) ledger.typed.get(number).recordId = payload.person_id;
  }
}

export async function deliver(world, config, exchange) {
  const { phone, isLate } = exchange;
  const request = isPull(config)
    ? { ...config, params: { ...config.params, limit: world.pageSize } }
    : config;
  if (isPush(config)) noteFollowUpHomes(world, config);
  const reply = await world.leaks.check(phone, () => world.send(request, world));
  assert.ok(reply.status < 500, `the server failed on ${config.url}`);
  // The server tells the run's time, or no seed would play out the same way twice.
  reply.headers['x-server-time'] &&= world.clock.now().toISOString();

  if (config.method === 'post' || reply.status !== 200) world.isSettled = false;
  const results = isPush(config) && reply.status === 200 ? noteResults(world, reply, exchange) : [];
  world.trace([phone.name, isLate ? 'late' : '', config.url, reply.status, ...results].join(' '));
  world.count('requests');
  return reply;
}
