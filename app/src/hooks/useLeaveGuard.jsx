import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { QuestionSheet } from '../design-system';

/**
 * Asks before any kind of Back drops a form that `hasChanges`. Render `question`, and call `leave()`
 * after saving. `onLeave` runs when the user saves or discards.
 */
export function useLeaveGuard(hasChanges, { title, onLeave }) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  function leave() {
    isSaved.current = true;
    onLeave?.();
    navigation.goBack();
  }

  function discard() {
    setHeldAction(null);
    onLeave?.();
    navigation.dispatch(heldAction);
  }

  const question = (
    <QuestionSheet
      danger
      visible={heldAction !== null}
      title={title}
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onClose={() => setHeldAction(null)}
    />
  );
  return { question, leave };
}
