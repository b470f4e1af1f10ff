import { randomUUID } from 'node:crypto';

export const item = (table, op, payload) => ({ id: randomUUID(), table, op, payload });
export const insert = (table, values) => item(table, 'insert', { id: randomUUID(), ...values });
