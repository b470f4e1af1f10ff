import { useState } from 'react';
import { IconButton, OptionSheet } from '../../../../design-system';

const ORDERS = [
  { value: 'newest', label: 'Newest first', icon: 'sort-clock-descending-outline' },
  {
    value: 'next_follow_up',
    label: 'Next follow-up',
    icon: 'calendar-clock-outline',
    description: 'Overdue first, then the soonest',
  },
];

export function SortButton({ value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort" label="Sort" onPress={() => setOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title="Sort by"
        options={ORDERS}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
