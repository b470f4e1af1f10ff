import { io } from 'socket.io-client';

/** Opens the live connection. Gives `{id, reconnect, close}`. */
export function openLiveSocket({ serverUrl, token, onConnect, onDisconnect, onChanged }) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15_000,
  });
  socket.on('connect', onConnect).on('disconnect', onDisconnect).on('changed', onChanged);
  return {
    get id() {
      return socket.id;
    },
    // socket.io retries a lost connection by itself, but not one that the server ended or refused.
    reconnect: () => socket.active || socket.connect(),
    close: () => socket.off().close(),
  };
}
