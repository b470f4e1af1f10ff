const POLL_MS = 60_000;

/**
 * Hears of changes while it is on: over the socket, or by polling for as long as that is down. It
 * also polls while `isWorkStuck()`, since a quiet socket does not say that the server is well again.
 */
export function createChangeListener({ clock, openSocket, isWorkStuck, onChanged }) {
  let socket = null;
  let isConnected = false;
  let pollTimer = null;

  function pollLater() {
    clock.clearTimeout(pollTimer);
    pollTimer = clock.setTimeout(() => {
      pollLater();
      if (!isConnected) socket.reconnect();
      if (!isConnected || isWorkStuck()) onChanged();
    }, POLL_MS);
  }

  // A revoked session ends the socket, and the pull that follows learns why.
  function noteConnection(connected) {
    isConnected = connected;
    pollLater();
    onChanged();
  }

  function open() {
    isConnected = false;
    pollLater();
    socket = openSocket({
      onConnect: () => noteConnection(true),
      onDisconnect: () => noteConnection(false),
      onChanged,
    });
  }

  return {
    socketId: () => socket?.id,

    setOn(isOn) {
      if (isOn && !socket) open();
      if (isOn || !socket) return;
      socket.close();
      socket = null;
      clock.clearTimeout(pollTimer);
    },
  };
}
