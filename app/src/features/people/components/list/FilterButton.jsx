import { useState } from 'react';
import {
  Button,
  Chip,
  ChipGroup,
  DayField,
  GlyphButton,
  OptionField,
  Row,
  Section,
  Sheet,
} from '../../../../design-system';
import { formatCount } from '../../../../utils/format';
import { activeChoices, filterGroups, isChosen, toggled } from '../../filters';
import { useTagsOf } from '../../hooks';

const MOST_CHIPS = 12;

function FilterGroup({ title, choices, filters, onChange }) {
  const toggle = (choice) => onChange(toggled(filters, choice));

  if (choices.length > MOST_CHIPS) {
    const chosen = choices.find((choice) => isChosen(filters, choice));
    const choose = (key) =>
      key !== chosen?.key && toggle(choices.find((choice) => choice.key === key) ?? chosen);
    return (
      <OptionField
        clearable
        label={title}
        placeholder="Any"
        options={choices.map(({ key, label }) => ({ value: key, label }))}
        value={chosen?.key}
        onChange={choose}
      />
    );
  }
  return (
    <Section title={title}>
      <ChipGroup label={title}>
        {choices.map((choice) => (
          <Chip
            key={choice.key}
            label={choice.label}
            selected={isChosen(filters, choice)}
            onPress={() => toggle(choice)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

function CaptureDays({ filters, onChange }) {
  const { capturedFrom, capturedTo } = filters;
  const field = (name) => ({
    clearable: true,
    placeholder: 'Any day',
    value: filters[name],
    onChange: (day) => onChange({ ...filters, [name]: day }),
  });
  return (
    <>
      <DayField label="Captured from" maximum={capturedTo} {...field('capturedFrom')} />
      <DayField label="Captured up to" minimum={capturedFrom} {...field('capturedTo')} />
    </>
  );
}

// Mounted only while the sheet is open, so that tags are not counted at every sync.
function FilterGroups({ kind, known, ...props }) {
  const tags = useTagsOf(kind);
  return filterGroups(kind, { ...known, tags }).map((group) => (
    <FilterGroup key={group.title} {...group} {...props} />
  ));
}

/** Each choice applies at once, and the sheet's button counts what is left. */
export function FilterButton({ matching = 0, ...props }) {
  const { kind, known, filters, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const count = activeChoices(filters, known).length;
  const close = () => setOpen(false);

  const footer = (
    <Row wrap>
      <Button
        variant="quiet"
        label="Clear all"
        disabled={count === 0}
        onPress={() => onChange({})}
      />
      <Button
        label={`Show ${formatCount(matching, kind)}`}
        style={{ flexGrow: 1 }}
        onPress={close}
      />
    </Row>
  );
  return (
    <>
      <GlyphButton icon="tune-variant" label="Filter" count={count} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={`Filter ${kind}s`} footer={footer} onClose={close}>
        <FilterGroups {...props} />
        {kind === 'lead' ? <CaptureDays filters={filters} onChange={onChange} /> : null}
      </Sheet>
    </>
  );
}
