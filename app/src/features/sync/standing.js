import { formatCount } from '../../utils/format';

const countsOf = ({ failed, pending }) =>
  [
    failed > 0 && formatCount(failed, 'failed', 'failed'),
    pending > 0 && formatCount(pending, 'pending', 'pending'),
  ]
    .filter(Boolean)
    .join(' · ');

/** `name` is the state in a word or two, and `detail` what follows from it. */
function stateOf({ signedOut, failed, online, received, lastError, lastSyncedAt, pending }) {
  if (signedOut) {
    return {
      tone: 'warning',
      icon: 'account-lock-outline',
      name: 'Signed out',
      detail: 'Sign in to send your work.',
    };
  }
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
  if (received !== null || !(lastSyncedAt || lastError)) {
    return {
      tone: 'info',
      icon: 'cloud-download-outline',
      name: 'Downloading',
      detail: received
        ? `${formatCount(received, 'record')} so far.`
        : 'You can capture meanwhile.',
    };
  }
  if (lastError) {
    return {
      tone: 'warning',
      icon: 'cloud-sync-outline',
      name: 'Will try again',
      detail: lastError,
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
  return null;
}

/** How sync stands, as `{tone, icon, title, message}`. Null when all is well. */
export function standingOf(status) {
  const state = stateOf(status);
  if (!state) return null;
  const { name, detail, ...look } = state;
  const counts = countsOf(status);
  return counts
    ? { ...look, title: counts, message: `${name}. ${detail}` }
    : { ...look, title: name, message: detail };
}
