import { Card, DetailRow, Notice, QueryView, Screen } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDeviceQuery } from '../../../hooks/device';
import { PERSON_LABELS } from '../../../utils/labels';
import { RecordForm } from '../components/RecordForm';
import { openDraft } from '../drafts';
import { LIST_FIELDS, TEXT_FIELDS } from '../formValues';

const GONE = {
  icon: 'account-off-outline',
  title: 'This record is no longer here',
  message: 'It was saved, deleted or given to a colleague. Go back to the list.',
};

/** An edit whose record has left the phone. What was typed stays readable until it is discarded. */
function OrphanedEdit({ draft: { editOf, values } }) {
  const typed = [...TEXT_FIELDS, ...LIST_FIELDS].filter((name) => values[name]?.length > 0);
  return (
    <>
      <Notice
        tone="warning"
        title={`${editOf} is no longer on this phone`}
        message="These changes cannot be saved. Copy what you need, then discard the draft."
      />
      {typed.length > 0 ? (
        <Card divided>
          {typed.map((name) => (
            <DetailRow
              key={name}
              label={PERSON_LABELS[name]}
              value={[values[name]].flat().join(', ')}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}

export function RecordFormScreen({ route: { key, params } }) {
  // Nothing refreshes this key, so a sync cannot change the form under the user.
  const query = useDeviceQuery(cacheKey.openedForm(key), (device) => openDraft(device, params), {
    gcTime: 0,
  });
  const draft = query.data;
  if (draft && !draft.isOrphan)
    return <RecordForm draft={draft} queue={params.queue} isDuplicate={params.isDuplicate} />;
  return (
    <Screen title={query.isPending ? 'Opening…' : 'Draft'}>
      <QueryView query={query} empty={GONE} skeletons={2}>
        {() => <OrphanedEdit draft={draft} />}
      </QueryView>
    </Screen>
  );
}
