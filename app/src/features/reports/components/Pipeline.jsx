import { EmptyView, Row } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useOpenLeads } from '../../../hooks/useOpenLeads';
import { formatFigure, formatMinorUnits } from '../../../utils/format';
import { assigneeRows, statusRows, totalOf } from '../rows';
import { BarChart, FunnelChart } from './charts';
import { DuplicatesNotice, Tile } from './ReportView';

export function Pipeline({ figures, range }) {
  const { by_status, by_assignee, overdue, won } = figures;
  const { organisation, nameOf } = useTeam();
  const open = useOpenLeads({ capturedFrom: range.from, capturedTo: range.to });
  const statuses = statusRows(by_status);
  const leads = totalOf(statuses);
  const wonTotals = won.length > 0 ? won : [{ currency: organisation.currency, cents: 0 }];

  if (leads === 0) {
    return (
      <EmptyView
        icon="chart-box-outline"
        title="No leads to report on"
        message="Capture a lead, or choose other dates."
      />
    );
  }
  return (
    <>
      <Row wrap gap="md">
        <Tile
          icon="account-star-outline"
          label="Leads"
          value={formatFigure(leads)}
          onPress={() => open({})}
        />
        <Tile
          icon="clock-alert-outline"
          label="Overdue follow-ups"
          tone={overdue > 0 ? 'danger' : 'neutral'}
          value={formatFigure(overdue)}
          onPress={() => open({ due: ['overdue'] })}
        />
        {wonTotals.map(({ currency, cents }) => (
          <Tile
            wide
            key={currency}
            icon="trophy-outline"
            tone="success"
            label={wonTotals.length > 1 ? `Won value in ${currency}` : 'Won value'}
            value={formatMinorUnits(cents, currency)}
          />
        ))}
      </Row>
      <DuplicatesNotice count={figures.possible_duplicates} onOpen={open} />
      <FunnelChart title="Pipeline" rows={statuses} onOpen={open} />
      <BarChart title="Leads by assignee" rows={assigneeRows(by_assignee, nameOf)} onOpen={open} />
    </>
  );
}
