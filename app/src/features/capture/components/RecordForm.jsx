import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { GlyphButton, Notice, OptionSheet, Screen, Stack } from '../../../design-system';
import { useEventOf, useEvents, useTeam } from '../../../hooks/device';
import { formatCount } from '../../../utils/format';
import { resolverFor } from '../../../utils/resolver';
import { isWorthKeeping } from '../drafts';
import { formOf, readForm } from '../formValues';
import { KIND_OPTIONS } from '../kinds';
import { useDiscard } from '../useDiscard';
import { useKeptDraft } from '../useKeptDraft';
import { useScan } from '../useScan';
import { useWaysOut } from '../useWaysOut';
import { FormFooter } from './FormFooter';
import { LeadFields } from './LeadFields';
import { NotesFields } from './NotesFields';
import { OtherPhotos } from './OtherPhotos';
import { PersonFields } from './PersonFields';
import { QuickChoices } from './QuickChoices';
import { ScannedCard } from './ScannedCard';
import { SpareLines } from './SpareLines';

function OpeningNotice({ draft: { outboxItem, before, isStored }, isDuplicate }) {
  if (isDuplicate)
    return <Notice tone="warning" message="Possible duplicate. Save shows the match, and asks." />;
  if (outboxItem) return <Notice tone="warning" title="Not sent" message={outboxItem.last_error} />;
  if (before && isStored) return <Notice message="Your unsaved changes are back in the form." />;
  return null;
}

/** `queue` is given for a card of the stack: the params of those that open after it. */
export function RecordForm({ draft, queue, isDuplicate }) {
  const { before, outboxItem, isScan } = draft;
  const isNew = !before && !outboxItem;
  const isFresh = isNew && !draft.contactId;
  const context = { before, organisation: useTeam().organisation, events: useEvents().data ?? [] };
  const read = (typed) => readForm(typed, context);
  const form = useForm({ defaultValues: formOf(draft), resolver: resolverFor(read) });
  const { control } = form;
  const [kind, eventId] = useWatch({ control, name: ['kind', 'event_id'] });
  const event = useEventOf()(eventId);
  const isTouched = useWatch({ control, compute: (values) => isWorthKeeping(draft, values) });

  const keptDraft = useKeptDraft(draft, form);
  const scan = useScan(draft, form);
  const ways = useWaysOut(draft, form, queue);
  const discard = useDiscard((remove) => keptDraft.finish(remove).then(ways.moveOn));
  const [isChoosingKind, setChoosingKind] = useState(false);

  const footer = (
    <FormFooter
      draft={{ ...draft, kind }}
      isReading={scan.isReading}
      {...{ form, read, keptDraft, ways, queue, isFresh, isTouched }}
    />
  );
  const kindMenu = {
    accessibilityHint: 'Switches between lead and contact',
    onPress: () => setChoosingKind(true),
  };
  const actions = (
    <>
      {/* A scan's doubts can push the notes out of view. */}
      {isScan ? (
        <GlyphButton
          icon="note-edit-outline"
          label="Write notes"
          onPress={() => form.setFocus('notes')}
        />
      ) : null}
      <GlyphButton
        icon="trash-can-outline"
        label={isNew ? 'Discard draft' : 'Discard changes'}
        onPress={() => discard.ask(draft)}
      />
    </>
  );
  const toGo = queue?.length > 0 && `${formatCount(queue.length, 'more card')} to check`;

  return (
    <Screen
      title={`${isNew ? 'New' : 'Edit'} ${kind}`}
      subtitle={toGo || (kind === 'lead' ? event?.label : undefined)}
      menu={isFresh ? kindMenu : undefined}
      actions={isTouched && !outboxItem ? actions : null}
      footer={footer}
    >
      <Stack gap="sm">
        <OpeningNotice draft={draft} isDuplicate={isDuplicate} />
        {isScan ? <ScannedCard form={form} scan={scan} onPicture={ways.forPicture} /> : null}
        <PersonFields form={form} scan={scan} autoFocus={isFresh && !draft.isStored} />
        {kind === 'lead' ? <QuickChoices control={control} /> : null}
        <NotesFields form={form} eventTags={event?.tags} />
      </Stack>
      <SpareLines form={form} />
      {kind === 'lead' ? <LeadFields control={control} context={context} /> : null}
      <OtherPhotos form={form} pictures={scan.pictures} />
      <OptionSheet
        visible={isChoosingKind}
        title="Save as"
        options={KIND_OPTIONS}
        value={kind}
        onSelect={(chosen) => form.setValue('kind', chosen)}
        onClose={() => setChoosingKind(false)}
      />
      {discard.question}
    </Screen>
  );
}
