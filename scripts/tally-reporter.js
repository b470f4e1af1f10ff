/** A node:test reporter that writes `{passed, failed, skips: [reason]}` for scripts/test.js. */
export default async function* tallyReporter(events) {
  const tally = { passed: 0, failed: 0, skips: [] };
  for await (const { type, data } of events) {
    if (type !== 'test:pass' && type !== 'test:fail') continue;
    const reason = data.skip || data.todo;
    if (reason) tally.skips.push(reason === true ? data.name : reason);
    else if (data.details.type !== 'suite') tally[type === 'test:pass' ? 'passed' : 'failed'] += 1;
  }
  yield JSON.stringify(tally);
}
