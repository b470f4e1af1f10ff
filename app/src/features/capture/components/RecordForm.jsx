import { attempt } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { IconButton, Notice, Screen } from '../../../design-system';
import { useDevice, useEvents, useTeam } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { resolverFor } from '../../../utils/resolver';
import { DuplicateSheet } from '../../duplicates';
import { isWorthKeeping } from '../drafts';
import { readForm } from '../formValues';
import { useEventName } from '../hooks';
import { showRecord, showStep } from '../routes';
import { announceDraft, useKeptDraft } from '../useKeptDraft';
import { useSaveRecord } from '../useSaveRecord';
import { DiscardSheet } from './DiscardSheet';
import { InterestField, LeadFields } from './LeadFields';
import { NotesFields } from './NotesFields';
import { PersonFields } from './PersonFields';
import { SaveBar } from './SaveBar';
import { ScannedCard } from './ScannedCard';
import { SpareLines } from './SpareLines';

function OpeningNotice({ draft: { outboxItem, before, isStored } }) {
  if (outboxItem) return <Notice tone="warning" title="Not sent" message={outboxItem.last_error} />;
  if (before && isStored) return <Notice message="Your unsaved changes are back in the form." />;
  return null;
}

/** `camera` holds Card Scan's settings when the user came from there. */
export function RecordForm({ draft, camera }) {
  const { kind, before, outboxItem, isScan } = draft;
  const isNew = !before && !outboxItem;
  const device = useDevice();
  const navigation = useNavigation();
  const { organisation } = useTeam();
  const context = { kind, before, organisation, events: useEvents().data ?? [] };
  const form = useForm({
    defaultValues: { ...draft.values, review: draft.review },
    resolver: resolverFor((typed) => readForm(typed, context)),
  });
  const { control } = form;
  const eventId = useWatch({ control, name: 'event_id' }) ?? null;
  const isTouched = useWatch({ control, compute: (values) => isWorthKeeping(draft, values) });
  const keptDraft = useKeptDraft(draft, form);
  const guard = useLeaveGuard(Boolean(outboxItem) && isTouched, { title: 'Discard your changes?' });
  const { save, busy, sheet } = useSaveRecord(draft, form, keptDraft);

  const scanNext = () => showStep(navigation, 'CardScan', { kind, eventId, ...camera });
  const retake = () =>
    navigation.push('CardScan', { kind, eventId, ...camera, retakeId: draft.id });
  const showSaved = (record) =>
    outboxItem ? guard.leave() : showRecord(navigation, record, Boolean(before));
  // With a queue waiting, a card that is set aside leads straight to the next one.
  const moveOn = () => (camera ? scanNext() : navigation.goBack());

  function finishLater() {
    announceDraft();
    moveOn();
  }

  const [isDiscarding, setDiscarding] = useState(false);
  const discard = useAction(async () => {
    await keptDraft.finish(() => device.drafts.remove(draft.id));
    setDiscarding(false);
    moveOn();
  });

  const [wasIncomplete] = useState(() => attempt(() => readForm(draft.values, context)).refusal);
  const { errors } = form.formState;
  const isStuck = errors.first_name || errors.email || errors.phone || (isScan && wasIncomplete);

  return (
    <Screen
      title={`${isNew ? 'New' : 'Edit'} ${kind}`}
      subtitle={useEventName(eventId)}
      actions={
        isTouched && !outboxItem ? (
          <IconButton
            icon="trash-can-outline"
            label={isNew ? 'Discard draft' : 'Discard changes'}
            onPress={() => setDiscarding(true)}
          />
        ) : null
      }
      footer={
        <SaveBar
          isScan={isScan}
          busy={busy}
          onSave={() => save(showSaved)}
          onScanNext={isNew && !draft.contactId ? () => save(scanNext) : undefined}
          onFinishLater={isTouched && isStuck ? finishLater : undefined}
        />
      }
    >
      <OpeningNotice draft={draft} />
      {isScan ? <ScannedCard image={draft.image} review={draft.review} onRetake={retake} /> : null}
      {kind === 'lead' ? <InterestField control={control} /> : null}
      <PersonFields form={form} autoFocus={isNew && !draft.isStored && !draft.contactId} />
      <SpareLines form={form} />
      <NotesFields control={control} />
      {kind === 'lead' ? <LeadFields control={control} context={context} /> : null}
      <DuplicateSheet {...sheet} />
      <DiscardSheet
        visible={isDiscarding}
        isEdit={!isNew}
        busy={discard.busy}
        onConfirm={discard.run}
        onClose={() => setDiscarding(false)}
      />
      {guard.question}
    </Screen>
  );
}
