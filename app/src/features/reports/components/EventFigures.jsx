import { Notice, Row, Text } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useOpenLeads } from '../../../hooks/useOpenLeads';
import { formatFigure, formatMinorUnits, formatPercent } from '../../../utils/format';
import { captorRows, interestRows } from '../rows';
import { BarChart, SplitChart } from './charts';
import { DuplicatesNotice, Tile } from './ReportView';

function roiLook(percent) {
  if (percent === null) return { value: '—', icon: 'percent-outline', tone: 'neutral' };
  const value = formatPercent(percent);
  return percent < 0
    ? { value, icon: 'trending-down', tone: 'danger' }
    : { value, icon: 'trending-up', tone: 'success' };
}

export function EventFigures({ eventId, figures }) {
  const { nameOf } = useTeam();
  const open = useOpenLeads({ eventId });
  const { leads, won_count, won_cents, won_elsewhere, cost_cents, currency, roi_percent } = figures;
  // A report that the phone has kept for offline use may lack these.
  const { by_captor = [], cost_per_lead_cents: costPerLead } = figures;
  const elsewhere = won_elsewhere.map((total) => formatMinorUnits(total.cents, total.currency));
  return (
    <>
      <Row wrap gap="md">
        <Tile wide label="ROI" {...roiLook(roi_percent)} />
        <Tile
          icon="account-star-outline"
          label="Leads captured"
          value={formatFigure(leads)}
          onPress={() => open({})}
        />
        <Tile
          icon="trophy-outline"
          tone="success"
          label="Won"
          value={formatFigure(won_count)}
          onPress={() => open({ statuses: ['won'] })}
        />
        <Tile
          wide
          icon="cash-plus"
          tone="success"
          label="Won value"
          value={formatMinorUnits(won_cents, currency)}
        />
        <Tile
          icon="cash-minus"
          tone="neutral"
          label="Cost"
          value={formatMinorUnits(cost_cents, currency)}
        />
        <Tile
          icon="account-cash-outline"
          tone="neutral"
          label="Cost per lead"
          value={costPerLead == null ? '—' : formatMinorUnits(costPerLead, currency)}
        />
      </Row>
      <Text variant="caption" color="muted">
        {roi_percent === null
          ? 'ROI needs a cost. An organiser can add one to the event.'
          : 'ROI is the won value less the cost, divided by the cost.'}
      </Text>
      {elsewhere.length > 0 ? (
        <Notice
          icon="cash-multiple"
          title={`Also won: ${elsewhere.join(' and ')}`}
          message={`Won value and ROI count only the deals in ${currency}.`}
        />
      ) : null}
      <DuplicatesNotice count={figures.possible_duplicates} onOpen={open} />
      {leads > 0 ? (
        <SplitChart title="Interest" rows={interestRows(figures)} onOpen={open} />
      ) : null}
      {by_captor.length > 0 ? (
        <BarChart title="Captured by" rows={captorRows(by_captor, nameOf)} onOpen={open} />
      ) : null}
    </>
  );
}
