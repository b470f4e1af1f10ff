import { isUndoable } from '@lead-capture/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { undoMerge } from '../announce';

/** For a merge's `entry` on the timeline of the kept `person`, while it can be undone. */
export function UndoMergeButton({ person, entry }) {
  const device = useDevice();
  const undo = useAction(() => undoMerge(device, person.id, entry.mergedId));
  if (!isUndoable(entry, new Date().toISOString())) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon="call-split"
      label="Undo merge"
      busy={undo.busy}
      style={styles.button}
      onPress={undo.run}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
