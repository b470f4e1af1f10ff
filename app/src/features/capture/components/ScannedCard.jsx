import { acceptOffer, fieldsToCheck, isOffered, keptPicture } from '@lead-capture/device';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, Notice, OptionSheet, Row, space, Text, Touchable } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { formatCount } from '../../../utils/format';
import { gapIn } from '../drafts';
import { asDraft, changeForm } from '../useScan';
import { DraftPicture } from './DraftPicture';

const WORDS_WIDTH = 48;
const SIDES = [
  { value: 'front', label: 'The front' },
  { value: 'back', label: 'The back' },
];

function Tool({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={22} color="brand" />
      <Text variant="tag" color="brand" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function progressOf(draft, { isReading, hasUnread }) {
  if (isReading) return { words: 'Reading…', color: 'muted' };
  if (hasUnread) return { words: 'Not read yet', color: 'muted' };
  const count = fieldsToCheck(draft).length;
  if (count > 0) return { words: `Check ${formatCount(count, 'field')}`, color: 'warning' };
  if (Object.keys(draft.review.read).length === 0) return { words: 'Photo kept', color: 'muted' };
  const gap = gapIn(draft.values);
  return gap ? { words: gap, color: 'warning' } : { words: 'Card read', color: 'success' };
}

function ReadingNotice({ form, draft, scan: { pictures, hasUnread, isReading } }) {
  const device = useDevice();
  const latest = pictures.at(-1);
  const readAgain = useAction(() => device.drafts.readAgain(latest.draft_id));
  const offered = Object.keys(draft.review.offers).filter((name) => isOffered(draft, name));

  if (isReading) return null;
  if (hasUnread) {
    const message = 'The photo is kept, and is read once the scanner has finished downloading.';
    return <Notice icon="timer-sand" message={message} />;
  }
  if (latest.reading.hasFailed) {
    const actions = [{ label: 'Read again', variant: 'secondary', onPress: readAgain.run }];
    return <Notice tone="warning" message="The scanner failed on this photo." actions={actions} />;
  }
  if (offered.length > 1) {
    const onPress = () => changeForm(form, (held) => offered.reduce(acceptOffer, held));
    const message = `Use all ${offered.length} values that the photo offers`;
    return <Notice tone="brand" icon="check-all" message={message} onPress={onPress} />;
  }
  if (latest !== keptPicture(pictures, draft.review, latest.side)) {
    return <Notice message="The earlier photo is kept. You can change that under Photos." />;
  }
  if (pictures.some(({ reading }) => Object.keys(reading.fields ?? {}).length > 0)) return null;
  return <Notice message="No details could be read. Type them in, or retake the photo." />;
}

/** The card's pictures beside how their reading went. Small, so that the fields stay in view. */
export function ScannedCard({ form, scan, onPicture }) {
  const draft = asDraft(useWatch({ control: form.control }));
  const [front, back] = SIDES.map(({ value }) => keptPicture(scan.pictures, draft.review, value));
  const [isChoosingSide, setChoosingSide] = useState(false);
  const { words, color } = progressOf(draft, scan);
  const { fontScale } = useWindowDimensions();
  const retake = (side) => onPicture(side, true);

  return (
    <>
      <Row wrap>
        <DraftPicture picture={front} style={styles.photo} />
        {back ? <DraftPicture picture={back} label="View the back" style={styles.photo} /> : null}
        <Row role="status" style={{ flexGrow: 1, flexBasis: WORDS_WIDTH * fontScale }}>
          {scan.isReading ? <ActivityIndicator aria-hidden size={14} /> : null}
          <Text variant="label" color={color} style={styles.words}>
            {words}
          </Text>
        </Row>
        <View style={styles.tools}>
          <Tool
            icon="camera-retake-outline"
            label="Retake"
            onPress={() => (back ? setChoosingSide(true) : retake('front'))}
          />
          {back ? null : (
            <Tool icon="flip-to-back" label="Add the back" onPress={() => onPicture('back')} />
          )}
        </View>
      </Row>
      <ReadingNotice form={form} draft={draft} scan={scan} />
      <OptionSheet
        visible={isChoosingSide}
        title="Retake"
        options={SIDES}
        onSelect={retake}
        onClose={() => setChoosingSide(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 80 },
  words: { flexShrink: 1 },
  tools: { flexDirection: 'row' },
  tool: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs + space.xxs },
});
