import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Sheet, space, Stack } from '../../../design-system';
import { useMerge } from '../hooks';
import { mergeLabel, saveHintOf } from '../wording';
import { Candidate, CandidateChoice } from './Candidate';
import { CustomerPast } from './CustomerPast';
import { MergePreview } from './MergePreview';

const SHOWN_AT_FIRST = 3;

function Choices({ candidates, chosen, onChoose }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = candidates.filter((one, at) => showsAll || at < SHOWN_AT_FIRST || one === chosen);
  const hidden = candidates.length - shown.length;
  return (
    <Stack gap="xs">
      <Stack gap="xs" role="radiogroup" aria-label="Merge into">
        {shown.map((candidate) => (
          <CandidateChoice
            key={candidate.record.id}
            candidate={candidate}
            isChosen={candidate === chosen}
            onChoose={() => onChoose(candidate)}
          />
        ))}
      </Stack>
      {hidden > 0 ? (
        <Button
          compact
          variant="quiet"
          label={`Show ${hidden} more`}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </Stack>
  );
}

/** The chosen candidate's records come first, since the first of the other kind is the one linked. */
function seenIds(candidates, chosen) {
  const ids = [chosen, ...candidates].flatMap(({ past, recordIds }) => [
    past?.contact?.id,
    ...recordIds,
  ]);
  return [...new Set(ids.filter(Boolean))];
}

function titleOf(candidates, { past, record }) {
  if (past) return `You know ${record.first_name}`;
  return candidates.length > 1 ? 'Possible duplicates' : 'Possible duplicate';
}

const NOTHING_PICKED = { take: [], isTicked: false };

/**
 * Open while there are `candidates`. `onAnswer` gets the options for the device's save. The buttons
 * never trade places, and Cancel is lowest, where the second half of a double tap on Save lands.
 */
export function DuplicateSheet({ candidates, onAnswer, onCancel }) {
  const [picks, setPicks] = useState(null);
  const { chosen, take, isTicked } = candidates.includes(picks?.chosen)
    ? picks
    : {
        ...NOTHING_PICKED,
        chosen: candidates.find(({ recommended }) => recommended) ?? candidates[0],
      };
  const change = (values) => setPicks({ chosen, take, isTicked, ...values });
  const merge = useMerge(chosen, take, (names) => change({ take: names }));
  if (!merge) return <Sheet visible={false} onClose={onCancel} />;

  const past = chosen.past && (
    <CustomerPast
      candidate={chosen}
      isTicked={isTicked}
      onTick={(on) => change({ isTicked: on })}
    />
  );
  const footer = (
    <>
      <Row style={styles.answers}>
        <Button
          label={mergeLabel(merge, 'Merge into existing')}
          variant={merge.recommended ? 'primary' : 'secondary'}
          disabled={Boolean(merge.refusal)}
          style={styles.answer}
          onPress={() => onAnswer({ mergeInto: chosen.record, take })}
        />
        <Button
          label="Save anyway"
          hint={saveHintOf(candidates, chosen, isTicked)}
          variant={merge.recommended ? 'secondary' : 'primary'}
          style={styles.answer}
          onPress={() =>
            onAnswer({ distinctFrom: seenIds(candidates, chosen), past: isTicked && chosen.past })
          }
        />
      </Row>
      <Button compact variant="quiet" label="Cancel" onPress={onCancel} />
    </>
  );

  return (
    <Sheet visible title={titleOf(candidates, chosen)} footer={footer} onClose={onCancel}>
      {candidates.length > 1 ? (
        <Choices
          candidates={candidates}
          chosen={chosen}
          onChoose={(one) => setPicks({ ...NOTHING_PICKED, chosen: one })}
        />
      ) : (
        <Candidate candidate={chosen} />
      )}
      {past}
      <MergePreview merge={merge} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { alignItems: 'stretch' },
  // Room for a hint, so that the buttons are the same size with one and without.
  answer: { flex: 1, minHeight: 60, paddingHorizontal: space.sm },
});
