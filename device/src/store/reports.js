// The reports last fetched, for when there is no connection.
import { getMeta, setMeta } from './meta.js';

const REPORTS_KEPT = 30;

const keptReports = async (tx) => (await getMeta(tx, 'reports')) ?? [];

export const keptReport = async (tx, name) =>
  (await keptReports(tx)).find((report) => report.name === name);

export async function keepReport(tx, report) {
  const others = (await keptReports(tx)).filter(({ name }) => name !== report.name);
  await setMeta(tx, 'reports', [report, ...others].slice(0, REPORTS_KEPT));
}

export const forgetReports = (tx) => setMeta(tx, 'reports', []);
