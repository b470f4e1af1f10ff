import { useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { create } from 'zustand';
import { takeFocus, useBrowserBack, useEscapeKey, useFocusReturn } from '../browserControls';

/** The open overlays' ids, from the bottom up. */
const useOpenOverlays = create(() => []);
const changeOpenOverlays = (change) => useOpenOverlays.setState(change, true);

/** Wraps the screens, and keeps the keyboard and screen readers out of them under an overlay. */
export function BeneathOverlays({ children }) {
  const isCovered = useOpenOverlays((ids) => ids.length > 0);
  useFocusReturn(isCovered);
  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

/** Shows a `Dialog` over the screens, until Back, Escape or a tap beside it calls `onClose`. */
export function Overlay({ visible, onClose, ...modal }) {
  const id = useId();
  const isOnTop = useOpenOverlays((ids) => ids.at(-1) === id);
  useBrowserBack(visible, onClose);
  useEscapeKey(isOnTop, onClose);

  useEffect(() => {
    if (!visible) return undefined;
    Keyboard.dismiss();
    changeOpenOverlays((ids) => [...ids, id]);
    return () => changeOpenOverlays((ids) => ids.filter((other) => other !== id));
  }, [id, visible]);

  return (
    <Portal>
      <Modal visible={visible} onDismiss={onClose} overlayAccessibilityLabel="Dismiss" {...modal} />
    </Portal>
  );
}

export function Dialog({ label, style, children }) {
  return (
    <View
      ref={takeFocus}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[styles.dialog, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { outlineStyle: 'solid', outlineWidth: 0 },
});
