import { reportOnEvent, reportOnPipeline } from '../services/reports.js';

export function reportsController(db) {
  return {
    async pipeline({ token, query }, res) {
      res.json(await db.read(token, (session) => reportOnPipeline(session, query)));
    },

    async event({ token, params }, res) {
      res.json(await db.read(token, (session) => reportOnEvent(session, params.id)));
    },
  };
}
