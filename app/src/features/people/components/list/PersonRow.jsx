import { fullName } from '@lead-capture/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  Pill,
  Row,
  size,
  space,
  Stack,
  SwipeShortcuts,
  Text,
} from '../../../../design-system';
import { tapFeedback } from '../../../../native/haptics';
import { capitalised } from '../../../../utils/labels';
import { FOLLOW_UP_LOOKS, joined, nextStep } from '../../labels';
import { InterestPill } from '../InterestPill';
import { UnsentPill } from '../UnsentPill';

const MOST_TAGS = 3;

function Fact({ icon, text, color = 'muted' }) {
  return (
    <Row gap="xs" style={styles.shrinks}>
      <Icon name={icon} size={15} color={color} />
      <Text
        variant={color === 'muted' ? 'caption' : 'tag'}
        color={color}
        numberOfLines={1}
        style={styles.shrinks}
      >
        {text}
      </Text>
    </Row>
  );
}

const LeadPills = ({ lead }) => (
  <>
    <Pill label={capitalised(lead.status)} tone={lead.status} />
    <InterestPill interest={lead.interest} />
  </>
);

function LeadFacts({ lead, assignee, captor, today }) {
  const next = nextStep(lead, today);
  return (
    <Row wrap style={styles.facts}>
      <Fact icon="account-outline" text={assignee ?? 'Unassigned'} />
      {!assignee && captor ? <Fact icon="camera-plus-outline" text={`By ${captor}`} /> : null}
      {next ? <Fact icon="calendar-clock-outline" {...next} /> : null}
    </Row>
  );
}

const TagPills = ({ tags }) => (
  <>
    {tags.slice(0, MOST_TAGS).map((tag) => (
      <Pill key={tag} label={tag} />
    ))}
    {tags.length > MOST_TAGS ? <Pill label={`+${tags.length - MOST_TAGS}`} /> : null}
  </>
);

const Tick = ({ selected }) => (
  <View style={styles.tick}>
    <Icon
      name={selected ? 'check-circle' : 'checkbox-blank-circle-outline'}
      size={28}
      color={selected ? 'brand' : 'outline'}
    />
  </View>
);

/** `selected` is undefined unless the list is selecting. `captor` names a colleague who captured it. */
function Person({
  person,
  assignee,
  captor,
  eventName,
  today,
  selected,
  onOpen,
  onSelect,
  onReachOut,
}) {
  const isLead = person.kind === 'lead';
  const isSelecting = selected !== undefined;
  const name = fullName(person);
  const hasPills = isLead || person.tags.length > 0 || person.possible_duplicate || person.unsent;

  const shortcuts = [person.phone && 'call', person.email && 'email']
    .filter(Boolean)
    .map((type) => ({
      ...FOLLOW_UP_LOOKS[type],
      onPress: () => onReachOut(person, type),
    }));

  function select() {
    tapFeedback();
    onSelect(person.id);
  }
  // The role stays: a browser would swap the element under the finger, and never end the press.
  const behaviour = isSelecting
    ? { 'aria-pressed': selected, accessibilityState: { selected }, selected, onPress: select }
    : { onPress: () => onOpen(person.id) };

  return (
    <View style={styles.row}>
      <SwipeShortcuts actions={isSelecting ? [] : shortcuts} rowKey={`${person.id} ${isSelecting}`}>
        <Card style={styles.card} onLongPress={onSelect && select} {...behaviour}>
          <View style={styles.untouched}>
            {isSelecting ? <Tick selected={selected} /> : <Avatar name={name} />}
          </View>
          <Stack gap="sm" style={styles.texts}>
            <View>
              <Text variant="subheading" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {joined([person.company, person.job_title]) || person.email || person.phone}
              </Text>
            </View>
            {hasPills ? (
              <Row wrap gap="xs">
                {isLead ? <LeadPills lead={person} /> : <TagPills tags={person.tags} />}
                {person.possible_duplicate ? (
                  <Pill label="Possible duplicate" tone="warning" icon="content-duplicate" />
                ) : null}
                <UnsentPill unsent={person.unsent} />
                {eventName ? (
                  <Row style={styles.event}>
                    <Pill label={eventName} icon="calendar-star" />
                  </Row>
                ) : null}
              </Row>
            ) : null}
            {isLead ? (
              <LeadFacts lead={person} assignee={assignee} captor={captor} today={today} />
            ) : null}
          </Stack>
        </Card>
      </SwipeShortcuts>
    </View>
  );
}

export const PersonRow = memo(Person);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { flexDirection: 'row', padding: space.md },
  untouched: { pointerEvents: 'none' },
  texts: { flex: 1 },
  // Takes what is left of the line, and a line of its own only when too little is.
  event: { flex: 1, minWidth: 112 },
  facts: { columnGap: space.md, rowGap: space.xxs },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
