import { listDeleted } from '../services/deleted.js';
import { readImage } from '../services/images.js';
import { mergePeople } from '../services/push.js';

export function peopleController(db) {
  return {
    async listDeleted({ token, query }, res) {
      res.json(await db.read(token, (session) => listDeleted(session, query)));
    },

    async merge({ token, params, body }, res) {
      const work = (session) => mergePeople(session, params.id, body?.other_id);
      res.json({ record: await db.write(token, work) });
    },

    async showImage({ token, params }, res) {
      const image = await db.read(token, (session) => readImage(session, params.id));
      res.type(image.content_type).send(image.bytes);
    },
  };
}
