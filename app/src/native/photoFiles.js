import { File } from 'expo-file-system';

export function discardPhoto(uri) {
  try {
    new File(uri).delete();
  } catch {
    // The system clears temporary folders too, and a leftover file is no reason to lose a scan.
  }
}
