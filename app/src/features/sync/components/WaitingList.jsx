import { Card, MenuRow, Section, Text } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import { formatCount, formatInstant } from '../../../utils/format';
import { useOutbox } from '../hooks';

const ICONS = {
  people: 'account-outline',
  follow_ups: 'message-text-outline',
  events: 'calendar-star',
  images: 'image-outline',
};

function delayOf({ isHeld, attempts, last_error }) {
  if (isHeld) return '\nWaits for a change above that was not sent.';
  return attempts > 0 ? `\nTried ${formatCount(attempts, 'time')}. ${last_error}` : '';
}

export function WaitingList() {
  const waiting = useOutbox().data?.waiting ?? [];
  const unlisted = (useSyncStatus()?.pending ?? 0) - waiting.length;
  if (waiting.length === 0) return null;

  return (
    <Section title="Waiting to be sent">
      <Card divided>
        {waiting.map((item) => (
          <MenuRow
            key={item.id}
            icon={ICONS[item.table]}
            tone="neutral"
            title={item.label}
            subtitle={`${item.summary} · ${formatInstant(item.created_at)}${delayOf(item)}`}
          />
        ))}
      </Card>
      {unlisted > 0 ? (
        <Text center variant="caption" color="muted">
          And {formatCount(unlisted, 'more change')}
        </Text>
      ) : null}
    </Section>
  );
}
