import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { CardThumbnail } from '../../../../components/CardThumbnail';
import { Notice, Row, Stack, Text } from '../../../../design-system';
import * as cacheKey from '../../../../hooks/cacheKeys';
import { useDeviceQuery, useSyncStatus } from '../../../../hooks/device';

function StoredCard({ person, picture, label }) {
  const isOnline = useSyncStatus()?.online;
  // The connection is part of the key, so that a failed download is tried again when it returns.
  const card = useDeviceQuery(
    cacheKey.cardImage(picture.key, isOnline),
    (device) => device.cards.of(person, picture),
    { placeholderData: keepPreviousData },
  );

  if (card.data) return <CardThumbnail image={card.data} label={label} />;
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

function wordsFor({ side }, index) {
  if (side === 'back') return { caption: 'Back', label: 'View the back' };
  return { caption: index === 0 ? 'Front' : 'Another card' };
}

/** All of a record's pictures: both sides of its card, and those that merges brought. */
export function StoredCards({ person }) {
  const { data: pictures = [] } = useDeviceQuery(
    cacheKey.cardSides(person.id, person.card_image_path),
    (device) => device.cards.list(person),
    { placeholderData: keepPreviousData },
  );
  if (pictures.length === 0) return null;
  const hasSeveral = pictures.length > 1;
  return (
    <Row wrap style={styles.pictures}>
      {pictures.map((picture, index) => {
        const { caption, label } = wordsFor(picture, index);
        return (
          <Stack key={index} gap="xs" style={hasSeveral ? styles.half : styles.whole}>
            <StoredCard person={person} picture={picture} label={label} />
            {hasSeveral ? (
              <Text variant="caption" color="muted" center>
                {caption}
              </Text>
            ) : null}
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pictures: { alignItems: 'flex-start', justifyContent: 'space-between' },
  whole: { width: '100%' },
  half: { width: '48%' },
});
