import { keptPicture } from '@lead-capture/device';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, Row, Section, Stack } from '../../../design-system';
import { DraftPicture } from './DraftPicture';

/** After a retake: every photo of that side, and the choice of the one that the record gets. */
export function OtherPhotos({ form, pictures }) {
  const review = useWatch({ control: form.control, name: 'review' });
  const rivals = pictures.filter((one) =>
    pictures.some((other) => other !== one && other.side === one.side),
  );
  if (rivals.length === 0) return null;

  const keep = ({ id, side }) =>
    form.setValue('review', { ...review, chosen: { ...review.chosen, [side]: id } });

  return (
    <Section title="Photos">
      <Row wrap>
        {rivals.map((picture, index) => (
          <Stack key={picture.id} gap="xxs" style={styles.photo}>
            <DraftPicture picture={picture} label={`View photo ${index + 1}`} />
            <Chip
              label={`Keep photo ${index + 1}`}
              selected={picture === keptPicture(pictures, review, picture.side)}
              onPress={() => keep(picture)}
            />
          </Stack>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { width: '48%' } });
