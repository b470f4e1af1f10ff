import { isOrganiser } from '@lead-capture/core';
import { useState } from 'react';
import { IconButton, Screen } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useToday } from '../../../hooks/useToday';
import { Pipeline } from '../components/Pipeline';
import { RangePicker } from '../components/RangePicker';
import { ReportView } from '../components/ReportView';
import { usePipelineReport } from '../hooks';
import { rangeOf } from '../ranges';

export function ReportsScreen({ navigation }) {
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
        <IconButton
          icon="calendar-star"
          label="Events"
          onPress={() => navigation.navigate('Events')}
        />
      }
      refreshControl={useSyncRefresh()}
    >
      <RangePicker preset={choice.preset} range={range} onChange={setChoice} />
      <ReportView query={query}>
        {(figures) => <Pipeline figures={figures} isAllTime={!range.from && !range.to} />}
      </ReportView>
    </Screen>
  );
}
