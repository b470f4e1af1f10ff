import { NetworkError } from '../api/errors.js';
import { keepReport, keptReport } from '../store/reports.js';

/** Each gives `{figures, at, isCurrent}`. With no connection, those last fetched under `name`. */
export function reports({ store, api, clock }) {
  async function fetchOrRecall(name, fetchFigures) {
    try {
      const report = { name, figures: await fetchFigures(), at: clock.now().toISOString() };
      await store.write((tx) => keepReport(tx, report));
      return { ...report, isCurrent: true };
    } catch (error) {
      const last =
        error instanceof NetworkError && (await store.read((tx) => keptReport(tx, name)));
      if (!last) throw error;
      return { ...last, isCurrent: false };
    }
  }

  return {
    /** `name` tells ranges apart, so that "Last 7 days" is still found tomorrow. */
    pipeline: (name, range) => fetchOrRecall(`pipeline ${name}`, () => api.reportOnPipeline(range)),
    event: (id) => fetchOrRecall(`event ${id}`, () => api.reportOnEvent(id)),
  };
}
