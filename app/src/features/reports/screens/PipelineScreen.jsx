import { isOrganiser, localDay } from '@lead-capture/core';
import { useState } from 'react';
import { GlyphButton, Screen, Text } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useToday } from '../../../hooks/useToday';
import * as ROUTE from '../../../navigation/routeNames';
import { Pipeline } from '../components/Pipeline';
import { RangePicker } from '../components/RangePicker';
import { ReportView } from '../components/ReportView';
import { usePipelineReport } from '../hooks';
import { describeRange, rangeOf } from '../ranges';

export function PipelineScreen({ navigation }) {
  const { me, organisation } = useTeam();
  const today = useToday();
  const [choice, setChoice] = useState({ preset: 'all' });
  const range = rangeOf(choice, today);
  const query = usePipelineReport(range, today);

  return (
    <Screen
      title="Reports"
      subtitle={isOrganiser(me) ? organisation.name : 'You and your team'}
      actions={
        <GlyphButton
          icon="calendar-star"
          label="Events"
          onPress={() => navigation.navigate(ROUTE.EVENTS)}
        />
      }
      refreshControl={useSyncRefresh()}
    >
      <RangePicker preset={choice.preset} range={range} onChange={setChoice} />
      <ReportView query={query}>
        {(figures, staleSince) => {
          // "Today" and "Week" meant other days when old figures were read.
          const covered = staleSince ? rangeOf(choice, localDay(new Date(staleSince))) : range;
          return (
            <>
              <Text variant="caption" color="muted">
                Leads captured {describeRange(covered)}, as they{' '}
                {staleSince ? 'stood then' : 'stand now'}
              </Text>
              <Pipeline figures={figures} range={covered} />
            </>
          );
        }}
      </ReportView>
    </Screen>
  );
}
