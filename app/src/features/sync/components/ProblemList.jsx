import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, QuestionSheet, Row, Section, showToast } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { useOutbox } from '../hooks';
import { ItemCard } from './ItemCard';

const FORMS = {
  people: ROUTE.RECORD_FORM,
  follow_ups: ROUTE.LOG_FOLLOW_UP,
  events: ROUTE.EVENT_FORM,
};
const MORE_AT_A_TIME = 20;

const reasonOf = ({ state, last_error }) =>
  state === 'failed' ? `${last_error} It goes again when the server answers.` : last_error;

function discardWarning({ label, summary, dependents, state }) {
  const later = dependents > 0 ? `, with ${formatCount(dependents, 'later change')} to it` : '';
  const name = `${label} (${summary.toLowerCase()})`;
  const erasure = `It will be erased from this phone${later}. This cannot be undone.`;
  return state === 'failed'
    ? `${name} got no answer, so your team may have it all the same. If so, it comes back at the next sync. ${erasure}`
    : `${name} has not reached your team. ${erasure}`;
}

async function retryAndReport(device, { id }) {
  await device.outbox.retry(id);
  const { problems, waiting } = await device.outbox.list(Infinity);
  const again = problems.find((item) => item.id === id);
  if (again) throw new Error(again.last_error);
  if (waiting.some((item) => item.id === id)) showToast('Waiting to be sent', { type: 'info' });
  else showToast('Sent');
}

function Problem({ item, onDiscard }) {
  const device = useDevice();
  const navigation = useNavigation();
  const retry = useAction(() => retryAndReport(device, item));
  const edit = () => navigation.navigate(FORMS[item.table], { outboxItem: item });
  const action = { compact: true, variant: 'secondary', style: styles.action };
  return (
    <ItemCard item={item} reason={reasonOf(item)}>
      <Row wrap>
        <Button {...action} label="Retry" busy={retry.busy} onPress={retry.run} />
        {item.form ? <Button {...action} label="Edit" onPress={edit} /> : null}
        <Button {...action} variant="dangerQuiet" label="Discard" onPress={onDiscard} />
      </Row>
    </ItemCard>
  );
}

/** The items that did not go, or nothing. It starts with at most `first` of them. */
export function ProblemList({ first = MORE_AT_A_TIME }) {
  const device = useDevice();
  const problems = useOutbox().data?.problems ?? [];
  const [shown, setShown] = useState(first);
  const [doomedId, setDoomedId] = useState(null);
  const doomed = problems.find(({ id }) => id === doomedId);
  const discard = useAction(async () => {
    await device.outbox.discard(doomedId);
    setDoomedId(null);
    showToast('Discarded from this phone');
  });
  if (problems.length === 0) return null;

  return (
    <Section title="Not sent">
      {problems.slice(0, shown).map((item) => (
        <Problem key={item.id} item={item} onDiscard={() => setDoomedId(item.id)} />
      ))}
      {problems.length > shown ? (
        <Button
          variant="quiet"
          label={`Show more (${problems.length - shown})`}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      ) : null}
      <QuestionSheet
        danger
        visible={Boolean(doomed)}
        title="Discard this change?"
        message={doomed && discardWarning(doomed)}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        busy={discard.busy}
        onConfirm={discard.run}
        onClose={() => setDoomedId(null)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
