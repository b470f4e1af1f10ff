import { Notice } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { useWonLeads } from '../hooks';

/** A win keeps the currency that it was entered in, and ROI counts only those in the event's. */
export function CurrencyWarning({ event, currency }) {
  const leftOut = useWonLeads(event.id).filter((lead) => lead.deal_currency === event.currency);
  if (currency === event.currency || leftOut.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`ROI would leave out ${formatCount(leftOut.length, 'win')} in ${event.currency}`}
      message={`Amounts are not converted, and ROI counts only wins in ${currency}. Keep ${event.currency}, or change each deal value too.`}
    />
  );
}
