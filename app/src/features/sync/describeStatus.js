import { format } from 'date-fns/format';
import { formatCount } from '../../utils/format';

const STEP_FAILURES = { push: 'Not sent', pull: 'Not up to date', upload: 'Cards are waiting' };
const WRONG_DATE_MS = 12 * 60 * 60 * 1000;

const countsOf = ({ failed, pending }) =>
  [
    failed > 0 && formatCount(failed, 'failed', 'failed'),
    pending > 0 && formatCount(pending, 'pending', 'pending'),
  ]
    .filter(Boolean)
    .join(' · ');

function failureOf({ failedStep, lastError, nextTryAt, failed }) {
  // It goes sooner if the server is seen to answer.
  const nextTry = nextTryAt ? `Next try by ${format(nextTryAt, 'HH:mm:ss')}.` : 'Trying again now.';
  return {
    tone: failed > 0 ? 'danger' : 'warning',
    icon: failed > 0 ? 'cloud-alert-outline' : 'cloud-sync-outline',
    name: STEP_FAILURES[failedStep],
    detail: `${lastError} ${nextTry}`,
  };
}

/** `name` is the state in a word or two, and `detail` what follows from it. */
function stateOf(status) {
  const { signedOut, failed, online, received, failedStep, lastSyncedAt, pending } = status;
  if (signedOut) {
    return {
      tone: 'warning',
      icon: 'account-lock-outline',
      name: 'Signed out',
      detail: 'Sign in to send your work.',
    };
  }
  if (online && failedStep && received === null) return failureOf(status);
  if (failed > 0) {
    return {
      tone: 'danger',
      icon: 'cloud-alert-outline',
      name: online ? 'Not sent' : 'Offline',
      detail: 'What you typed is still on this phone.',
    };
  }
  if (!online) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      name: 'Offline',
      detail: 'Your work is saved on this phone.',
    };
  }
  if (received !== null || !lastSyncedAt) {
    return {
      tone: 'info',
      icon: 'cloud-download-outline',
      name: 'Downloading',
      detail: received
        ? `${formatCount(received, 'record')} so far.`
        : 'You can capture meanwhile.',
    };
  }
  if (pending > 0) {
    return {
      tone: 'info',
      icon: 'cloud-upload-outline',
      name: 'Sending',
      detail: 'Your work is saved on this phone.',
    };
  }
  if (Math.abs(status.clockOffset) > WRONG_DATE_MS) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      name: 'Check the date on this phone',
      detail: "It differs from the server's, so what shows as due or overdue may be wrong.",
    };
  }
  return null;
}

/** How sync stands, as `{tone, icon, title, message}`. Null when all is well. */
export function describeStatus(status) {
  const state = stateOf(status);
  if (!state) return null;
  const { name, detail, ...look } = state;
  const counts = countsOf(status);
  return counts
    ? { ...look, title: counts, message: `${name}. ${detail}` }
    : { ...look, title: name, message: detail };
}
