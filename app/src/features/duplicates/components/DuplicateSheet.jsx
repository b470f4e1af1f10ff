import { useState } from 'react';
import { Button, Notice, Sheet, Stack } from '../../../design-system';
import { linkNoteOf, mergeLabel } from '../wording';
import { Candidate } from './Candidate';
import { MergePreview } from './MergePreview';

/**
 * Open while there are `candidates`. Cancel is lowest, where the second half of a double tap on
 * Save lands.
 */
export function DuplicateSheet({ candidates, onMerge, onSaveAnyway, onCancel }) {
  const [chosenId, setChosenId] = useState(null);
  if (candidates.length === 0) return <Sheet visible={false} onClose={onCancel} />;

  const chosen =
    candidates.find(({ record }) => record.id === chosenId) ??
    candidates.find(({ recommended }) => recommended) ??
    candidates[0];
  const linkNote = linkNoteOf(candidates);
  const isChoice = candidates.length > 1;
  const merge = (
    <Button
      key="merge"
      label={mergeLabel(chosen, 'Merge into existing')}
      variant={chosen.recommended ? 'primary' : 'secondary'}
      disabled={Boolean(chosen.refusal)}
      onPress={() => onMerge(chosen)}
    />
  );
  const saveAnyway = (
    <Button
      key="save"
      label="Save anyway"
      variant={chosen.recommended ? 'secondary' : 'primary'}
      onPress={onSaveAnyway}
    />
  );

  return (
    <Sheet
      visible
      title={isChoice ? 'Possible duplicates' : 'Possible duplicate'}
      onClose={onCancel}
      footer={
        <>
          {chosen.recommended ? [merge, saveAnyway] : [saveAnyway, merge]}
          <Button variant="quiet" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <Stack gap="sm" {...(isChoice && { role: 'radiogroup', 'aria-label': 'Merge into' })}>
        {candidates.map((candidate) => (
          <Candidate
            key={candidate.record.id}
            candidate={candidate}
            isChosen={candidate === chosen}
            onChoose={isChoice ? () => setChosenId(candidate.record.id) : undefined}
          />
        ))}
        {linkNote ? <Notice icon="link-variant" message={linkNote} /> : null}
      </Stack>
      <MergePreview candidate={chosen} />
    </Sheet>
  );
}
