/** Shrinks when a request proves too much for the link or the server, and grows back with success. */
export function createBatchSize(most, least) {
  let size = most;
  return {
    get value() {
      return size;
    },
    shrinkBelow(tried) {
      size = Math.max(least, Math.floor(tried / 4));
    },
    grow() {
      size = Math.min(most, size * 2);
    },
  };
}
