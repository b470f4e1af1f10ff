import { HEADERS, Refusal } from '@lead-capture/core';
import axios from 'axios';
import { strFromU8 } from 'fflate';
import { isSignedOut, NetworkError } from './errors.js';

const TIMEOUT_MS = 15_000;

export const headerOf = (response, name) => response.headers[name.toLowerCase()];

function errorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data?.error;
  try {
    return JSON.parse(strFromU8(new Uint8Array(data))).error;
  } catch {
    return undefined;
  }
}

// A Wi-Fi sign-in page or a proxy can answer with any status. Only our server's word counts.
function checkAnswer(response) {
  if (!headerOf(response, HEADERS.server)) {
    throw new NetworkError(
      'Something other than your server answered, such as a Wi-Fi sign-in page.',
    );
  }
  if (response.status < 300) return response;
  const error = errorBody(response);
  if (response.status >= 500 || !error?.code) {
    throw new NetworkError('The server has a problem. Try again soon.', { answered: true });
  }
  const { code, message, ...details } = error;
  throw new Refusal(response.status, code, message, details);
}

function explainFailure({ code }) {
  const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  const message = timedOut
    ? 'The server took too long to answer.'
    : 'The server cannot be reached.';
  throw new NetworkError(message, { timedOut });
}

/** An axios client that fails only with a `NetworkError` or the server's `Refusal`. */
export function createHttp({ serverUrl, token, onSignedOut, adapter }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });
  http.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });
  http.interceptors.response.use(checkAnswer, explainFailure);
  http.interceptors.response.use(null, (error) => {
    if (isSignedOut(error)) onSignedOut?.();
    throw error;
  });
  return http;
}
