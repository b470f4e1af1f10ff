import { eventReport, pipelineReport } from '../services/reports.js';

export function reportsController(db) {
  return {
    async pipeline({ token, query }, res) {
      res.json(await db.read(token, (session) => pipelineReport(session, query)));
    },

    async event({ token, params }, res) {
      res.json(await db.read(token, (session) => eventReport(session, params.id)));
    },
  };
}
