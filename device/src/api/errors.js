import { Refusal } from '@lead-capture/core';

/** No usable answer. The request may or may not have been applied, and is worth repeating. */
export class NetworkError extends Error {
  constructor(message, { timedOut = false, answered = false, systemReason } = {}) {
    super(message);
    this.name = 'NetworkError';
    this.timedOut = timedOut;
    /** Our own server answered, with a failure. */
    this.answered = answered;
    /** Why the phone's system gave up, in its words. */
    this.systemReason = systemReason;
  }
}

export const isServerFailure = (error) => error instanceof NetworkError || error instanceof Refusal;

export const isSignedOut = (error) => error instanceof Refusal && error.code === 'signed_out';

export const isHistoryLost = (error) => error instanceof Refusal && error.code === 'history_lost';
