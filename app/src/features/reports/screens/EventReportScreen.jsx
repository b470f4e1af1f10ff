import { isOrganiser } from '@lead-capture/core';
import { EmptyView, Notice, Screen } from '../../../design-system';
import { useEventOf, useTeam } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { EventView, useEvent } from '../../events';
import { EventFigures } from '../components/EventFigures';
import { ReportView } from '../components/ReportView';
import { useEventReport } from '../hooks';

function Report({ id }) {
  const { me } = useTeam();
  const query = useEventReport(id);

  if (query.error?.code === 'not_found') {
    return (
      <EmptyView
        icon="cloud-upload-outline"
        title="This event has not synced yet"
        message="Its report appears once the event has reached the server."
      />
    );
  }
  return (
    <>
      {isOrganiser(me) ? null : (
        <Notice message="This report covers your team only. The cost is that of the whole event, also in ROI and the cost per lead." />
      )}
      <ReportView query={query}>
        {(figures) => <EventFigures eventId={id} figures={figures} />}
      </ReportView>
    </>
  );
}

export function EventReportScreen({ route }) {
  const event = useEvent(route.params.id);
  const label = useEventOf()(route.params.id)?.label;
  return (
    <Screen title="Event report" subtitle={label} refreshControl={useSyncRefresh()}>
      <EventView query={event}>{({ id }) => <Report id={id} />}</EventView>
    </Screen>
  );
}
