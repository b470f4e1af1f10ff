import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  GlyphButton,
  QueryView,
  Section,
  Text,
  TimelineItem,
} from '../../../../design-system';
import { useEventOf, useTeam } from '../../../../hooks/device';
import * as ROUTE from '../../../../navigation/routeNames';
import { formatDay } from '../../../../utils/format';
import { UndoMergeButton } from '../../../duplicates';
import { useTimeline } from '../../hooks';
import { timelineItems } from '../../timelineWords';

const PAGE_SIZE = 20;

function EditButton({ followUp }) {
  const navigation = useNavigation();
  return (
    <GlyphButton
      variant="plain"
      icon="pencil-outline"
      label={`Correct the follow-up of ${formatDay(followUp.done_on)}`}
      onPress={() => navigation.navigate(ROUTE.EDIT_FOLLOW_UP, { followUp })}
    />
  );
}

function Items({ person, entries }) {
  const { me, nameOf } = useTeam();
  const items = timelineItems(person, entries, { nameOf, eventOf: useEventOf() });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const shown = items.slice(0, limit);

  return (
    <>
      <View>
        {shown.map(({ id, next, followUp, merge, ...item }, index) => (
          <TimelineItem
            key={id}
            last={index === shown.length - 1}
            action={followUp?.author_id === me.id ? <EditButton followUp={followUp} /> : null}
            {...item}
          >
            {next ? (
              <Text variant="label" color="brand">
                {next}
              </Text>
            ) : null}
            {merge ? <UndoMergeButton person={person} entry={merge} /> : null}
          </TimelineItem>
        ))}
      </View>
      {items.length > limit ? (
        <Button variant="quiet" label="Show earlier" onPress={() => setLimit(limit + PAGE_SIZE)} />
      ) : null}
    </>
  );
}

export function Timeline({ person }) {
  return (
    <Section title="Timeline">
      <QueryView query={useTimeline(person)} skeletons={1}>
        {(entries) => <Items person={person} entries={entries} />}
      </QueryView>
    </Section>
  );
}
