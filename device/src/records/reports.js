import { NetworkError } from '../api/errors.js';
import { getMeta, setMeta } from '../store/meta.js';

const REPORTS_KEPT = 30;

export const forgetReports = (tx) => setMeta(tx, 'reports', []);

/** Each gives `{figures, at, isCurrent}`. With no connection, those last fetched under `name`. */
export function reports({ store, api, clock }) {
  const readKept = async (tx) => (await getMeta(tx, 'reports')) ?? [];

  async function fetchOrRecall(name, fetchFigures) {
    try {
      const report = { name, figures: await fetchFigures(), at: clock.now().toISOString() };
      await store.write(async (tx) => {
        const others = (await readKept(tx)).filter((kept) => kept.name !== name);
        await setMeta(tx, 'reports', [report, ...others].slice(0, REPORTS_KEPT));
      });
      return { ...report, isCurrent: true };
    } catch (error) {
      const last =
        error instanceof NetworkError &&
        (await store.read(readKept)).find((kept) => kept.name === name);
      if (!last) throw error;
      return { ...last, isCurrent: false };
    }
  }

  return {
    /** `name` tells ranges apart, so that "Last 7 days" is still found tomorrow. */
    pipeline: (name, range) => fetchOrRecall(`pipeline ${name}`, () => api.pipelineReport(range)),
    event: (id) => fetchOrRecall(`event ${id}`, () => api.eventReport(id)),
  };
}
