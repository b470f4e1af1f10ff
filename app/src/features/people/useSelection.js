import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from '../../design-system';

/** The rows picked for a change to many. `ids` is null while the list is not in that mode. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const isOn = ids !== null;

  useBrowserBack(useIsFocused() && isOn, () => setIds(null));
  useFocusEffect(
    useCallback(() => {
      if (!isOn || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [isOn]),
  );

  const toggle = useCallback((id) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return {
    ids,
    isOn,
    toggle,
    add: (more) => setIds((current) => new Set([...(current ?? []), ...more])),
    end: () => setIds(null),
  };
}
