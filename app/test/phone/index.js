// The phone that tests run on. The stand-ins for native libraries in this folder read and change
// this one object, which is reset before each test.
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter } from 'react-native';

export const phone = {
  events: new EventEmitter().setMaxListeners(50),
  // What the camera library has leaked since the process began.
  workletRuntimes: 0,

  reset() {
    this.events.removeAllListeners();
    Object.assign(this, {
      locales: [{ languageTag: 'en-GB', regionCode: 'GB' }],
      timeZone: 'Europe/London',
      connected: true,
      serverReachable: true,
      cameraPermission: 'not-determined',
      allowsCamera: true,
      cameras: [{ id: 'back', position: 'back', hasTorch: true }],
      torchOn: false,
      cameraMounts: 0,
      // The native exceptions that would have ended the app.
      crashes: [],
      recognitionFails: false,
      // What the camera sees: `lines` of text, largest first, the text of QR `codes`, and how far
      // the card is turned clockwise.
      card: { lines: [], codes: [], turn: 0 },
      // Pictures by URI, and SQLite files by name.
      files: new Map(),
      databases: new Map(),
    });
    AppState.currentState = 'active';
  },

  showCard(lines, { codes = [], turn = 0 } = {}) {
    this.card = { lines, codes, turn };
  },

  /** Saves a picture of the card in view, and gives its URI. */
  savePhoto(details = {}) {
    return this.savePicture({ width: 1440, height: 1920, ...this.card, ...details });
  },

  savePicture(picture) {
    this.pictureCount = (this.pictureCount ?? 0) + 1;
    const uri = `file:///cache/${this.pictureCount}.jpg`;
    this.files.set(uri, picture);
    return uri;
  },

  /** Takes a URI or a bare path, as the libraries do. */
  openPicture(location) {
    const picture = this.files.get(location) ?? this.files.get(`file://${location}`);
    if (!picture) throw new Error(`No picture at ${location}`);
    return picture;
  },

  setConnected(connected) {
    this.connected = connected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', this.networkState());
  },

  networkState() {
    return { type: this.connected ? 'wifi' : 'none', isConnected: this.connected, details: null };
  },

  setAppState(state) {
    AppState.currentState = state;
    this.events.emit('appState:change', state);
  },

  deliverFrame(frame = {}) {
    const delivered = { hasNativeBuffer: true, dispose: jest.fn(), ...frame };
    this.events.emit('frame', delivered);
    return delivered;
  },
};
