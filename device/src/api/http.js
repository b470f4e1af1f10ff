import { HEADERS, Refusal, serverTooOld } from '@lead-capture/core';
import axios from 'axios';
import { strFromU8 } from 'fflate';
import { systemClock } from '../clock.js';
import { isSignedOut, NetworkError } from './errors.js';

export const TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];
const STATUS = { noRoom: 507, networkSignIn: 511 };

export const headerOf = (response, name) => response.headers[name.toLowerCase()];

function errorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data?.error;
  try {
    return JSON.parse(strFromU8(new Uint8Array(data))).error;
  } catch {
    return undefined;
  }
}

const explainStranger = ({ status }) =>
  status >= 500 && status !== STATUS.networkSignIn
    ? `The server is down or restarting (error ${status} from a proxy).`
    : 'Something other than your server answered, such as a Wi-Fi sign-in page.';

// Any later server compares the two versions itself.
const isFirstVersion = (response) =>
  response.config.headers[HEADERS.protocol] &&
  response.status < 500 &&
  !headerOf(response, HEADERS.protocol);

// A Wi-Fi sign-in page or a proxy can answer with any status. Only our server's word counts.
function checkAnswer(response) {
  if (!headerOf(response, HEADERS.server)) throw new NetworkError(explainStranger(response));
  if (isFirstVersion(response)) throw serverTooOld();
  if (response.status < 300) return response;
  const error = errorBody(response);
  if ((response.status >= 500 && response.status !== STATUS.noRoom) || !error?.code) {
    throw new NetworkError('The server has a problem.', { answered: true });
  }
  const { code, message, ...details } = error;
  throw new Refusal(response.status, code, message, details);
}

function explainFailure({ code, request }) {
  const timedOut = TIMEOUT_CODES.includes(code);
  const message = timedOut
    ? 'The server took too long to answer.'
    : 'The server cannot be reached.';
  // React Native puts the system's reason where the answer would be.
  const systemReason = typeof request?.response === 'string' ? request.response : undefined;
  throw new NetworkError(message, { timedOut, systemReason });
}

/** Gives `request(axiosConfig)`, which fails only with a `NetworkError` or the server's `Refusal`. */
export function createHttp({ serverUrl, token, onSignedOut, adapter, clock = systemClock }) {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null, adapter });
  http.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });
  http.interceptors.response.use(checkAnswer, explainFailure);
  http.interceptors.response.use(null, (error) => {
    if (isSignedOut(error)) onSignedOut?.(error.details);
    throw error;
  });

  // Some transports time out only on silence, so an answer that trickles in needs a deadline too.
  return async function request({ timeout = TIMEOUT_MS, ...config }) {
    const deadline = new AbortController();
    const timer = clock.setTimeout(() => deadline.abort(), timeout);
    try {
      const askedAt = clock.now().getTime();
      const response = await http({ ...config, timeout, signal: deadline.signal });
      const serverTime = Date.parse(headerOf(response, HEADERS.time));
      return { ...response, timing: { serverTime, askedAt, answeredAt: clock.now().getTime() } };
    } finally {
      clock.clearTimeout(timer);
    }
  };
}
