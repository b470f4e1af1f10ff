import { useNavigation } from '@react-navigation/native';
import { EmptyState, Row } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { formatMoney, formatNumber } from '../../../utils/format';
import { assigneeRows, tonedRows, totalOf } from '../rows';
import { BarChart } from './charts';
import { Tile } from './ReportView';

/** The Leads list has no date range, so only the figure for `isAllTime` opens it. */
export function Pipeline({ figures: { by_status, by_assignee, overdue, won }, isAllTime }) {
  const navigation = useNavigation();
  const { organisation, nameOf } = useTeam();
  const statuses = tonedRows(by_status);
  const leads = totalOf(statuses);
  const wonTotals = won.length > 0 ? won : [{ currency: organisation.currency, cents: 0 }];
  const showOverdue = () => navigation.navigate('Leads', { filters: { due: 'overdue' } });

  if (leads === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No leads to report on"
        message="Capture a lead, or choose other dates."
      />
    );
  }
  return (
    <>
      <Row wrap gap="md">
        <Tile icon="account-star-outline" label="Leads" value={formatNumber(leads)} />
        <Tile
          icon="clock-alert-outline"
          label="Overdue follow-ups"
          tone={overdue > 0 ? 'danger' : 'neutral'}
          value={formatNumber(overdue)}
          onPress={isAllTime ? showOverdue : undefined}
        />
        {wonTotals.map(({ currency, cents }) => (
          <Tile
            wide
            key={currency}
            icon="trophy-outline"
            tone="success"
            label={wonTotals.length > 1 ? `Won value in ${currency}` : 'Won value'}
            value={formatMoney(cents, currency)}
          />
        ))}
      </Row>
      <BarChart funnel title="Pipeline" rows={statuses} />
      <BarChart title="Leads by assignee" rows={assigneeRows(by_assignee, nameOf)} />
    </>
  );
}
