import { isOrganiser } from '@lead-capture/core';
import { useState } from 'react';
import { Button, Notice, Row, showToast, Stack } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDevice, useDeviceQuery } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { isLeadAndContact } from '../wording';
import { Candidate } from './Candidate';
import { MergeSheet } from './MergeSheet';

function Matches({ person, matches }) {
  const device = useDevice();
  const [previewedId, setPreviewedId] = useState(null);

  const dismiss = useAction(async (...chosen) => {
    const ids = chosen.flatMap(({ recordIds }) => recordIds);
    await device.people.dismissDuplicate(person.id, ids);
    showToast(ids.length > 1 ? 'All these records are kept' : 'Both records are kept');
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
      {matches.length > 1 ? (
        <Button
          compact
          variant="quiet"
          label="None is a duplicate"
          disabled={dismiss.busy}
          onPress={() => dismiss.run(...matches)}
        />
      ) : null}
      <MergeSheet
        candidate={matches.find(({ record }) => record.id === previewedId)}
        onClose={() => setPreviewedId(null)}
      />
    </Notice>
  );
}

/** The matches on this phone, or null while there is nothing true to say. */
async function readMatches(device, id) {
  const person = await device.people.get(id);
  if (!person?.possible_duplicate) return null;
  const matches = await device.people.duplicates({}, person);
  // A flag can outlive its match until the next sync, and then no colleague is to blame.
  const mayBeStale = person.unsent === 'pending' || isOrganiser((await device.team()).me);
  return matches.length === 0 && mayBeStale ? null : matches;
}

function Flag({ person }) {
  const { data: matches } = useDeviceQuery(cacheKey.matches(person.id), (device) =>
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
