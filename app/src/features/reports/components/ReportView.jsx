import { NetworkError } from '@lead-capture/device';
import { EmptyView, Notice, QueryView, StatTile } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import { formatCount, formatInstant } from '../../../utils/format';

/** A tile that a screen reader reads as one phrase. */
export function Tile({ label, value, ...props }) {
  const naming = { accessible: true, 'aria-label': `${label}: ${value}` };
  return (
    <StatTile
      {...{ label, value }}
      role={props.onPress ? 'button' : 'img'}
      {...naming}
      {...props}
    />
  );
}

export function DuplicatesNotice({ count, onOpen }) {
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      icon="account-multiple-outline"
      title={formatCount(count, 'possible duplicate')}
      message="These figures may count a person twice."
      onPress={() => onOpen({ flagged: true })}
    />
  );
}

function OldFiguresNotice({ at }) {
  const pending = useSyncStatus()?.pending;
  const unsent = pending ? ` They leave out ${formatCount(pending, 'change')} on this phone.` : '';
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={`Figures from ${formatInstant(at)}`}
      message={`They update when you are back in sync.${unsent}`}
    />
  );
}

/** Shows `children(figures, staleSince)`, where the latter is their time when they are not live. */
export function ReportView({ query, children }) {
  if (!query.data && query.error instanceof NetworkError) {
    return (
      <EmptyView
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
      {({ figures, at, isCurrent }) => {
        const staleSince = isCurrent && !query.error ? null : at;
        return (
          <>
            {staleSince ? <OldFiguresNotice at={at} /> : null}
            {children(figures, staleSince)}
          </>
        );
      }}
    </QueryView>
  );
}
