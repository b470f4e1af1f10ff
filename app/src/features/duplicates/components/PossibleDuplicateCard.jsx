import { useState } from 'react';
import { Button, Notice, Row, Sheet, showToast, Stack } from '../../../design-system';
import { useDevice, useDeviceQuery } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { successFeedback } from '../../../native/haptics';
import { mergeLabel } from '../wording';
import { Candidate } from './Candidate';
import { MergePreview } from './MergePreview';

function MergeSheet({ candidate, busy, onMerge, onClose }) {
  if (!candidate) return <Sheet visible={false} onClose={onClose} />;
  const footer = (
    <>
      <Button
        label={mergeLabel(candidate, 'Merge records')}
        variant={candidate.recommended ? 'primary' : 'secondary'}
        busy={busy}
        disabled={Boolean(candidate.refusal)}
        onPress={() => onMerge(candidate)}
      />
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title="Merge these records?" footer={footer} onClose={onClose}>
      <Candidate candidate={candidate} />
      <MergePreview candidate={candidate} />
    </Sheet>
  );
}

function Matches({ person, matches }) {
  const device = useDevice();
  const [previewedId, setPreviewedId] = useState(null);

  const merge = useAction(async ({ record, linksOnly }) => {
    await device.people.merge(person.id, record.id);
    setPreviewedId(null);
    successFeedback();
    showToast(linksOnly ? 'Lead linked to the contact' : 'Records merged');
  });
  const dismiss = useAction(async ({ record }) => {
    await device.people.dismissDuplicate(person.id, [record.id]);
    showToast('Marked as not a duplicate');
  });

  return (
    <Notice tone="warning" icon="account-multiple-outline" title="Possible duplicate">
      {matches.map((match) => (
        <Stack key={match.record.id} gap="sm">
          <Candidate candidate={match} />
          <Row wrap>
            <Button
              compact
              label="Merge"
              icon="call-merge"
              variant={match.recommended ? 'primary' : 'secondary'}
              onPress={() => setPreviewedId(match.record.id)}
            />
            <Button
              compact
              variant="quiet"
              label="Not a duplicate"
              disabled={dismiss.busy}
              onPress={() => dismiss.run(match)}
            />
          </Row>
        </Stack>
      ))}
      <MergeSheet
        candidate={matches.find(({ record }) => record.id === previewedId)}
        busy={merge.busy}
        onMerge={merge.run}
        onClose={() => setPreviewedId(null)}
      />
    </Notice>
  );
}

function Flag({ person }) {
  const { data: matches } = useDeviceQuery(['records', 'matches', person.id], async (device) => {
    const current = await device.people.get(person.id);
    const candidates = current ? await device.people.duplicates({}, current) : [];
    return candidates.filter(({ tier }) => tier === 'match');
  });
  if (!matches) return null;
  if (matches.length > 0) return <Matches person={person} matches={matches} />;
  return (
    <Notice
      tone="warning"
      icon="account-multiple-outline"
      title="Possible duplicate"
      message="A colleague already has this person. Someone who sees both records can merge them."
    />
  );
}

export const PossibleDuplicateCard = ({ person }) =>
  person.possible_duplicate ? <Flag person={person} /> : null;
