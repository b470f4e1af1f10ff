export function discardPhoto(uri) {
  URL.revokeObjectURL(uri);
}
