import { keepPreviousData } from '@tanstack/react-query';
import { CardThumbnail } from '../../../../components/CardThumbnail';
import { Notice } from '../../../../design-system';
import { useDeviceQuery, useSyncStatus } from '../../../../hooks/device';

/** The card at `path` or, with none, the one that this phone took and has not uploaded yet. */
export function StoredCard({ personId, path }) {
  const isOnline = useSyncStatus()?.online;
  // The connection is part of the key, so that a failed download is tried again when it returns.
  const card = useDeviceQuery(
    ['records', 'card', personId, path, isOnline],
    (device) => device.cards.of({ id: personId, card_image_path: path }),
    { placeholderData: keepPreviousData },
  );

  if (card.data) return <CardThumbnail image={card.data} />;
  if (!path) return null;
  if (!card.isError)
    return <Notice tone="neutral" icon="image-outline" message="Loading the card…" />;
  return (
    <Notice
      tone="neutral"
      icon="image-off-outline"
      message={
        isOnline
          ? 'The card could not be downloaded.'
          : 'The card is not on this phone yet. It appears when you are back online.'
      }
      actions={
        isOnline
          ? [{ label: 'Try again', variant: 'secondary', onPress: () => card.refetch() }]
          : []
      }
    />
  );
}
