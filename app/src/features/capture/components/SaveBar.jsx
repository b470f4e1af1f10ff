import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../design-system';

/** `onScanNext` is given for a new record, and `onFinishLater` while it cannot be saved yet. */
export function SaveBar({ isScan, busy, onSave, onScanNext, onFinishLater }) {
  if (!onScanNext) return <Button label="Save" busy={busy} onPress={onSave} />;
  return (
    <>
      {onFinishLater ? (
        <Button
          compact
          variant="quiet"
          icon="file-edit-outline"
          label="Finish later"
          onPress={onFinishLater}
        />
      ) : null}
      <Row wrap>
        <Button
          label="Save"
          variant={isScan ? 'secondary' : 'primary'}
          disabled={busy}
          style={styles.grow}
          onPress={onSave}
        />
        <Button
          label="Save and scan next"
          variant={isScan ? 'primary' : 'secondary'}
          disabled={busy}
          style={styles.grow}
          onPress={onScanNext}
        />
      </Row>
    </>
  );
}

/** For a card of the stack, which stays there if it is skipped. */
export function StackBar({ busy, hasNext, onSave, onSkip }) {
  return (
    <Row wrap>
      <Button label="Skip" variant="secondary" onPress={onSkip} />
      <Button
        label={hasNext ? 'Save and check next' : 'Save'}
        disabled={busy}
        style={styles.grow}
        onPress={onSave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
