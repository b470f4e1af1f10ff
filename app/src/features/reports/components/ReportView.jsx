import { NetworkError } from '@lead-capture/device';
import { EmptyState, Notice, QueryView, StatTile } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import { formatCount, formatTime } from '../../../utils/format';

/** A tile that a screen reader reads as one phrase. */
export function Tile({ label, value, ...props }) {
  const naming = props.onPress
    ? {}
    : { accessible: true, role: 'img', 'aria-label': `${label}: ${value}` };
  return <StatTile label={label} value={value} {...naming} {...props} />;
}

function OldFiguresNotice({ at }) {
  const pending = useSyncStatus()?.pending;
  const unsent = pending ? ` They leave out ${formatCount(pending, 'change')} on this phone.` : '';
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={`Figures from ${formatTime(at)}`}
      message={`They update when you are back in sync.${unsent}`}
    />
  );
}

/** Shows `children(figures)`, and their time when they are not live. */
export function ReportView({ query, children }) {
  if (!query.data && query.error instanceof NetworkError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="No figures on this phone yet"
        message={`${query.error.message} Once loaded, a report stays readable offline.`}
        action={{ label: 'Try again', variant: 'secondary', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ figures, at, isCurrent }) => (
        <>
          {isCurrent && !query.error ? null : <OldFiguresNotice at={at} />}
          {children(figures)}
        </>
      )}
    </QueryView>
  );
}
