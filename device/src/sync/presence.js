const POLL_MS = 60_000;

/** Hears of changes while it is on: over the socket, or by polling for as long as that is down. */
export function createPresence({ clock, openSocket, onConnect, onChanged }) {
  let socket = null;
  let pollTimer = null;

  function stopPolling() {
    clock.clearTimeout(pollTimer);
    pollTimer = null;
  }

  function startPolling() {
    stopPolling();
    pollTimer = clock.setTimeout(() => {
      startPolling();
      socket.reconnect();
      onChanged();
    }, POLL_MS);
  }

  function open() {
    startPolling();
    socket = openSocket({
      onConnect() {
        stopPolling();
        onConnect();
      },
      // A revoked session ends the socket, and the pull that follows learns why.
      onDisconnect() {
        startPolling();
        onChanged();
      },
      onChanged,
    });
  }

  return function setOn(isOn) {
    if (isOn && !socket) open();
    if (isOn || !socket) return;
    socket.close();
    socket = null;
    stopPolling();
  };
}
