import { CROWD, isOrganiser } from '@lead-capture/core';
import { useState } from 'react';
import { Button, Notice, Row, Sheet, showToast, Stack } from '../../../design-system';
import { useDevice, useDeviceQuery } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { successFeedback } from '../../../native/haptics';
import { isLeadAndContact, mergeLabel } from '../wording';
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
    showToast('Both records are kept');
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
              variant={isLeadAndContact(match) && !match.recommended ? 'primary' : 'quiet'}
              label={isLeadAndContact(match) ? 'Keep both' : 'Not a duplicate'}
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

/** The matches on this phone, or null while there is nothing true to say. */
async function readMatches(device, id) {
  const person = await device.people.get(id);
  if (!person?.possible_duplicate) return null;
  const matches = (await device.people.duplicates({}, person)).slice(0, CROWD);
  // A flag can outlive its match until the next sync, and then no colleague is to blame.
  const mayBeStale = person.unsent === 'pending' || isOrganiser((await device.team()).me);
  return matches.length === 0 && mayBeStale ? null : matches;
}

function Flag({ person }) {
  const { data: matches } = useDeviceQuery(['records', 'matches', person.id], (device) =>
    readMatches(device, person.id),
  );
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
