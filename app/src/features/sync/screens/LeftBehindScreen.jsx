import { useState } from 'react';
import { Button, QueryView, QuestionSheet, Screen, Section, Text } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { eraseDevice } from '../../../stores/deviceStore';
import { formatCount } from '../../../utils/format';
import { ItemCard } from '../components/ItemCard';
import { useLeftBehind } from '../leftBehind';

const EMPTY = { icon: 'check', title: 'Nothing is left on this phone' };

function FormerOrganisation({ store, organisation, items, onErased }) {
  const [isAsking, setAsking] = useState(false);
  const erase = useAction(async () => {
    await eraseDevice(store);
    await onErased();
  });

  return (
    <Section title={organisation.name}>
      <Text color="muted">
        These never reached the team. Join it again and they are sent, or copy the text and pass it
        on.
      </Text>
      {items.map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
      <Button variant="dangerQuiet" label="Discard all" onPress={() => setAsking(true)} />
      <QuestionSheet
        danger
        visible={isAsking}
        title={`Discard ${formatCount(items.length, 'change')}?`}
        message={`Everything from ${organisation.name} will be erased from this phone. This cannot be undone.`}
        confirmLabel="Discard all"
        cancelLabel="Keep them"
        busy={erase.busy}
        onConfirm={erase.run}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}

export function LeftBehindScreen() {
  const query = useLeftBehind();
  return (
    <Screen title="Unsent work">
      <QueryView query={query} empty={EMPTY}>
        {(found) =>
          found.map((one) => (
            <FormerOrganisation key={one.organisation.id} {...one} onErased={query.refetch} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
