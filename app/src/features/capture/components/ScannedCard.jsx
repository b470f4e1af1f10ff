import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardThumbnail } from '../../../components/CardThumbnail';
import { Button, Notice, Row, Stack, Text } from '../../../design-system';

const WORDS_WIDTH = 112;

/** The photo beside how its reading went. Small, so that the fields stay in view. */
export function ScannedCard({ image, review, onRetake }) {
  const { fontScale } = useWindowDimensions();
  const hint =
    Object.keys(review.read).length > 0
      ? 'Check the highlighted fields.'
      : 'No details could be read. Type them in, or retake the photo.';
  return (
    <Stack>
      <Row wrap gap="md">
        <View style={styles.photo}>
          <CardThumbnail image={image} />
        </View>
        <Stack gap="xs" style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
          <Text variant="caption" color="muted">
            {hint}
          </Text>
          <Button
            compact
            variant="secondary"
            icon="camera-retake-outline"
            label="Retake"
            onPress={onRetake}
          />
        </Stack>
      </Row>
      {review.codeNote ? (
        <Notice
          icon="qrcode"
          message="The code holds only an ID or a link, no contact details. It is in the notes."
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 3, flexBasis: 160 },
  words: { flexGrow: 2 },
});
