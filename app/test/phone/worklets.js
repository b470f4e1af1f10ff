// react-native-worklets with a single thread.
export const scheduleOnRN = (callback, ...args) => callback(...args);

export function createSynchronizable(initial) {
  let value = initial;
  return { getDirty: () => value, setBlocking: (next) => (value = next) };
}
