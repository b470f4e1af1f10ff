import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, MenuRow, RadioMark, Row, Screen, Stack } from '../../../design-system';
import { useEvents } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { DraftsNotice } from '../components/DraftsNotice';
import { EventField } from '../components/EventField';
import { useActiveEventId } from '../hooks';
import { KIND_CHOICES } from '../kinds';

function KindChoice({ kind, isChosen, onPress }) {
  return (
    <Card
      divided
      role="radio"
      aria-checked={isChosen}
      label={KIND_CHOICES[kind].title}
      selected={isChosen}
      onPress={onPress}
    >
      <MenuRow {...KIND_CHOICES[kind]} trailing={<RadioMark checked={isChosen} />} />
    </Card>
  );
}

export function CaptureScreen({ navigation, route }) {
  const events = useEvents().data ?? [];
  const activeId = useActiveEventId();
  const [kind, setKind] = useState(route.params?.kind ?? 'lead');
  const [pickedId, setPickedId] = useState();
  // Left undefined, the event is looked for again at the first card, when a sync may have brought it.
  const eventId = pickedId === undefined ? (activeId ?? undefined) : pickedId;
  const start = (screen, params) => navigation.navigate(screen, { kind, eventId, ...params });

  const footer = (
    <>
      <Row wrap>
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label="Manual entry"
          style={styles.grow}
          onPress={() => start(ROUTE.RECORD_FORM)}
        />
        <Button
          variant="secondary"
          icon="cards-outline"
          label="Scan a stack"
          style={styles.grow}
          onPress={() => start(ROUTE.CARD_SCAN, { isStack: true })}
        />
      </Row>
      <Button icon="line-scan" label="Scan card" onPress={() => start(ROUTE.CARD_SCAN)} />
    </>
  );

  return (
    <Screen title="Capture" footer={footer}>
      <Stack role="radiogroup" aria-label="Save as">
        {Object.keys(KIND_CHOICES).map((choice) => (
          <KindChoice
            key={choice}
            kind={choice}
            isChosen={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </Stack>
      {kind === 'lead' && events.length > 0 ? (
        <EventField
          value={eventId}
          hint={eventId && eventId === activeId ? 'You are at this event today.' : undefined}
          onChange={setPickedId}
        />
      ) : null}
      <DraftsNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
