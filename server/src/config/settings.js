import os from 'node:os';
import path from 'node:path';
import express from 'express';
import { number, object, string, ValidationError } from 'yup';
import { MB } from '../db/engines/disk.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export class SettingError extends Error {}

function wholeNumber(name, min, max) {
  const message = `${name} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

const readProxies = (text) => (/^\d{1,2}$/.test(text) ? Number(text) : text);

function expressAccepts(proxies) {
  try {
    return Boolean(express().set('trust proxy', readProxies(proxies)));
  } catch {
    return false;
  }
}

const settings = object({
  PORT: wholeNumber('PORT', 0, 65535).default(4000),
  HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default(path.join(os.homedir(), '.lead-capture-crm', 'data')),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  TLS_CERT: string(),
  TLS_KEY: string(),
  TRUST_PROXY: string().test(
    'proxies',
    'TRUST_PROXY must be the number of proxies, or their addresses, such as 1 or 10.0.0.0/8.',
    expressAccepts,
  ),
  NEW_ORGANISATIONS: string()
    .lowercase()
    .oneOf(['open', 'closed'], 'NEW_ORGANISATIONS must be open or closed.')
    .default('open'),
  ORGANISATION_MB: wholeNumber('ORGANISATION_MB', 1, 100_000_000).default(5000),
  DISK_RESERVE_MB: wholeNumber('DISK_RESERVE_MB', 50, 100_000_000),
  DAILY_BACKUPS: wholeNumber('DAILY_BACKUPS', 0, 1000).default(3),
  // A phone gives a card 120 s.
  REQUEST_SECONDS: wholeNumber('REQUEST_SECONDS', 1, 3600).default(130),
  SIGN_UPS_PER_HOUR: wholeNumber('SIGN_UPS_PER_HOUR', 1, 1_000_000).default(2000),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(LOG_LEVELS, `LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`)
    .default('info'),
}).test(
  'tls',
  'Set both TLS_CERT and TLS_KEY, or neither.',
  ({ TLS_CERT, TLS_KEY }) => Boolean(TLS_CERT) === Boolean(TLS_KEY),
);

function validate(env) {
  const given = Object.keys(settings.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return settings.validateSync(Object.fromEntries(given));
  } catch (error) {
    throw ValidationError.isError(error) ? new SettingError(error.message) : error;
  }
}

/** Checks the environment once, at start. An empty value counts as not set. */
export function readSettings(env) {
  const values = validate(env);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    tls: values.TLS_CERT && { certFile: values.TLS_CERT, keyFile: values.TLS_KEY },
    trustProxy: readProxies(values.TRUST_PROXY) ?? false,
    isOpen: values.NEW_ORGANISATIONS === 'open',
    organisationBytes: values.ORGANISATION_MB * MB,
    reserveBytes: values.DISK_RESERVE_MB && values.DISK_RESERVE_MB * MB,
    dailyBackups: values.DAILY_BACKUPS,
    requestMs: values.REQUEST_SECONDS * 1000,
    signUpsPerHour: values.SIGN_UPS_PER_HOUR,
    logLevel: values.LOG_LEVEL,
  };
}
