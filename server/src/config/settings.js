import os from 'node:os';
import path from 'node:path';
import { number, object, string } from 'yup';

const settings = object({
  PORT: number().typeError('PORT must be a number.').integer().min(0).max(65535).default(4000),
  HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default(path.join(os.homedir(), '.lead-capture-crm', 'data')),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Checks the environment once, at start. An empty value counts as not set. */
export function readSettings(env) {
  const given = Object.keys(settings.fields).map((name) => [name, env[name]?.trim() || undefined]);
  const values = settings.validateSync(Object.fromEntries(given));
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    logLevel: values.LOG_LEVEL,
  };
}
