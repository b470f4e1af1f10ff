import { useState } from 'react';
import { GlyphButton, OptionSheet } from '../../../../design-system';

const ORDERS = [
  { value: 'newest', label: 'Newest first', icon: 'sort-clock-descending-outline' },
  {
    value: 'next_follow_up',
    label: 'Next follow-up',
    icon: 'calendar-clock-outline',
    description: 'Overdue first, then the soonest',
    onlyFor: 'lead',
  },
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
];

export function SortButton({ kind, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <GlyphButton icon="sort" label="Sort" onPress={() => setOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title="Sort by"
        options={ORDERS.filter(({ onlyFor = kind }) => onlyFor === kind)}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
