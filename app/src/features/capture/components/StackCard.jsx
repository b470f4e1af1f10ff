import { fullName, IDENTITY_FIELDS } from '@lead-capture/core';
import { fieldsToCheck, keptPicture } from '@lead-capture/device';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Card,
  GlyphButton,
  Pill,
  Row,
  space,
  Stack,
  Text,
  Touchable,
} from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { draftTitle, gapIn } from '../drafts';
import { DiscardButton } from './DiscardButton';
import { DraftPicture } from './DraftPicture';

// With less room than this, the fields go under the picture.
const FIELDS_WIDTH = 150;

const checkWords = (names) =>
  names.length === 1 ? `Check: ${PERSON_LABELS[names[0]]}` : `Check ${names.length} fields`;

/** The photo gave no details, and nobody has typed any. */
const isBlankCard = ({ state, draft: { values, review } }) =>
  state === 'incomplete' && !IDENTITY_FIELDS.some((name) => values[name] || review.read[name]);

function verdictOf(card) {
  const { state, draft, missing, isInStack } = card;
  const warning = (label) => ({ tone: 'warning', icon: 'alert', label });
  if (state === 'clean') return { tone: 'success', icon: 'check', label: 'Ready' };
  if (state === 'unread') return { icon: 'timer-sand', label: 'Not read yet' };
  if (state === 'unchecked') return { icon: 'timer-sand', label: 'Checking…' };
  if (state === 'doubtful') return warning(checkWords(fieldsToCheck(draft)));
  if (state === 'duplicate')
    return warning(isInStack ? 'Matches an earlier card' : 'Possible duplicate');
  if (isBlankCard(card)) return warning('Nothing read');
  return warning(gapIn(draft.values) ?? checkWords(missing));
}

/** A card's picture beside its fields, so that the eye can compare them without opening it. */
export function StackCard({ card, onOpen, onDiscard }) {
  const { fontScale } = useWindowDimensions();
  const { draft } = card;
  const { values } = draft;
  const title = draftTitle(draft);
  const lines = [
    [values.job_title, values.company].filter(Boolean).join(' · '),
    ...[values.email, ...values.other_emails, values.phone, ...values.other_phones],
    values.website,
    isBlankCard(card) && 'Open it to type the details, or retake the photo.',
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row wrap gap="md" style={styles.top}>
        <DraftPicture
          picture={keptPicture(draft.pictures, draft.review, 'front')}
          style={styles.picture}
        />
        <Touchable
          onPress={onOpen}
          style={[styles.fields, { flexBasis: FIELDS_WIDTH * fontScale }]}
        >
          <Stack gap="xxs">
            <Text variant="strong">{fullName(values) || 'Scanned card'}</Text>
            {lines.map((line, index) => (
              <Text key={index} variant="caption" color="muted">
                {line}
              </Text>
            ))}
          </Stack>
        </Touchable>
      </Row>
      <Row gap="xxs" style={styles.verdict}>
        <Row style={styles.grow}>
          <Pill {...verdictOf(card)} />
        </Row>
        <GlyphButton
          variant="plain"
          icon="pencil-outline"
          label={`Open ${title}`}
          onPress={onOpen}
        />
        <DiscardButton draft={draft} onPress={onDiscard} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    paddingBottom: 0,
    gap: 0,
  },
  top: { alignItems: 'flex-start' },
  picture: { width: '36%' },
  fields: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  grow: { flex: 1 },
  verdict: { marginRight: -space.sm },
});
