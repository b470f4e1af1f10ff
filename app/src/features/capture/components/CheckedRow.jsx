import { dropDoubt, isDoubtful } from '@lead-capture/device';
import { StyleSheet, View } from 'react-native';
import { GlyphButton, radius, Row, space, Text, useDesign } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { changeForm } from '../useScan';
import { PictureCrop } from './DraftPicture';

export const CELL_GAP = space.xs + space.xxs;

/** The doubted ones of `names`, together where one print and one reason serve them all. */
function checksOf({ doubts }, names) {
  const checks = {};
  for (const name of names.filter((one) => one in doubts)) {
    const { reason, pictureId, box } = doubts[name];
    (checks[JSON.stringify([reason, pictureId, box])] ??= []).push(name);
  }
  return Object.values(checks);
}

function Check({ form, draft, pictures, names }) {
  const label = names.length > 1 ? 'Name' : PERSON_LABELS[names[0]];
  const { reason, pictureId, box } = draft.review.doubts[names[0]];
  const picture = box && pictures.find(({ id }) => id === pictureId);
  const stands = names.some((name) => isDoubtful(draft, name));
  const confirm = () => changeForm(form, (held) => names.reduce(dropDoubt, held));

  return (
    <Row style={styles.check}>
      <View style={styles.words}>
        {picture ? <PictureCrop picture={picture} box={box} label={`${label} as printed`} /> : null}
        <Text variant="caption" color={stands ? 'warning' : 'muted'}>
          {stands ? reason : 'You changed this.'}
        </Text>
      </View>
      <GlyphButton icon="check" label={`${label} is right`} onPress={confirm} />
    </Row>
  );
}

/**
 * The fields of `names`, over why they are doubtful and the print that they came from. The fields
 * keep their places, so a doubt costs one line. The print stays while a value is corrected.
 */
export function CheckedRow({ names, children, ...props }) {
  const { tint, edge } = useDesign().tones.warning;
  const checks = checksOf(props.draft.review, names);
  const panel = { backgroundColor: tint, boxShadow: `0 0 0 1px ${edge}` };
  return (
    <View collapsable={false} style={[styles.row, checks.length > 0 && panel]}>
      <View style={styles.cells}>{children}</View>
      {checks.map((doubted) => (
        <Check key={doubted[0]} names={doubted} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  check: { padding: space.xs, paddingLeft: space.md, paddingBottom: space.xxs },
  words: { flex: 1 },
});
