import { Notice, Row, Text } from '../../../design-system';
import { formatMoney, formatNumber, formatPercent } from '../../../utils/format';
import { interestRows } from '../rows';
import { SplitChart } from './charts';
import { Tile } from './ReportView';

function roiLook(percent) {
  if (percent === null) return { value: '—', icon: 'percent-outline', tone: 'neutral' };
  const value = formatPercent(percent);
  return percent < 0
    ? { value, icon: 'trending-down', tone: 'danger' }
    : { value, icon: 'trending-up', tone: 'success' };
}

export function EventFigures({ figures }) {
  const { leads, won_count, won_cents, won_elsewhere, cost_cents, currency, roi_percent } = figures;
  const elsewhere = won_elsewhere.map((total) => formatMoney(total.cents, total.currency));
  return (
    <>
      <Row wrap gap="md">
        <Tile wide label="ROI" {...roiLook(roi_percent)} />
        <Tile icon="account-star-outline" label="Leads captured" value={formatNumber(leads)} />
        <Tile icon="trophy-outline" tone="success" label="Won" value={formatNumber(won_count)} />
        <Tile
          wide
          icon="cash-plus"
          tone="success"
          label="Won value"
          value={formatMoney(won_cents, currency)}
        />
        <Tile
          wide
          icon="cash-minus"
          tone="neutral"
          label="Cost"
          value={formatMoney(cost_cents, currency)}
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
      <SplitChart title="Interest" rows={interestRows(figures)} />
    </>
  );
}
