import { Notice } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDevice, useDeviceQuery } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { mergedAwayText } from '../wording';

/** Tells the user that records of theirs were merged into ones that they cannot see. */
export function MergeNews() {
  const device = useDevice();
  const { data: news = [] } = useDeviceQuery(cacheKey.mergeNews(), () => device.people.mergeNews());
  const dismiss = useAction(() => device.people.markMergeNewsRead(news.map(({ id }) => id)));
  if (news.length === 0) return null;
  return (
    <Notice
      icon="call-merge"
      message={mergedAwayText(news)}
      actions={[{ label: 'Got it', variant: 'quiet', onPress: dismiss.run }]}
    />
  );
}
