import { acceptOffer, declineOffer, dropDoubt, isDoubtful, isOffered } from '@lead-capture/device';
import { StyleSheet } from 'react-native';
import { Button, GlyphButton, Row, space, Stack, Text } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { changeForm } from '../useScan';
import { PictureCrop } from './DraftPicture';

/**
 * Under a field's value: why it is doubtful, with the print that it came from, and what another
 * photo says. The print stays while the value is corrected.
 */
export function FieldChecks({ form, draft, pictures, name }) {
  const label = PERSON_LABELS[name];
  const doubt = draft.review.doubts[name];
  const picture = doubt?.box && pictures.find(({ id }) => id === doubt.pictureId);
  const offer = isOffered(draft, name) && draft.review.offers[name].value;
  const apply = (change) => () => changeForm(form, (held) => change(held, name));

  return (
    <>
      {doubt ? (
        <Row style={styles.check}>
          <Stack gap="xxs" style={styles.words}>
            {picture ? (
              <PictureCrop picture={picture} box={doubt.box} label={`${label} as printed`} />
            ) : null}
            <Text variant="caption" color={isDoubtful(draft, name) ? 'warning' : 'muted'}>
              {isDoubtful(draft, name) ? doubt.reason : 'You changed this.'}
            </Text>
          </Stack>
          <GlyphButton icon="check" label={`${label} is right`} onPress={apply(dropDoubt)} />
        </Row>
      ) : null}
      {offer ? (
        <Row gap="xxs" style={styles.check}>
          <Stack gap="xxs" style={styles.words}>
            <Text variant="caption" color="muted">
              The photo says
            </Text>
            <Text variant="strong">{offer}</Text>
          </Stack>
          <Button compact label="Use" aria-label={`Use ${offer}`} onPress={apply(acceptOffer)} />
          <GlyphButton
            variant="plain"
            icon="close"
            label={`Leave out ${offer}`}
            onPress={apply(declineOffer)}
          />
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  check: { paddingLeft: space.md, paddingRight: space.xs, paddingBottom: space.xs },
  words: { flex: 1 },
});
