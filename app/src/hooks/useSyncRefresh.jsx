import { RefreshControl } from 'react-native';
import { useDesign } from '../design-system';
import { useDevice } from './device';
import { useAction } from './useAction';

/** The `refreshControl` of a screen that syncs when it is pulled down. */
export function useSyncRefresh() {
  const device = useDevice();
  const { colors, tones } = useDesign();
  const sync = useAction(() => device.sync.now());
  return (
    <RefreshControl
      refreshing={sync.busy}
      onRefresh={sync.run}
      tintColor={tones.brand.text}
      colors={[tones.brand.text]}
      progressBackgroundColor={colors.raised}
    />
  );
}
