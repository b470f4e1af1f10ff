import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '../../native/DatePicker';
import { size, space } from '../tokens/metrics';
import { GlyphButton } from './Button';
import { Field, FieldBox, FieldIcon } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Segmented } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Face({ icon, text, placeholder, arrow }) {
  return (
    <View style={styles.face}>
      <FieldIcon name={icon} />
      <Text color={text ? 'text' : 'placeholder'} style={styles.value}>
        {text ?? placeholder}
      </Text>
      {arrow ? <Icon name="chevron-down" style={styles.arrow} /> : null}
    </View>
  );
}

function PickerFrame({ onClear, children, ...field }) {
  return (
    <Field {...field}>
      <FieldBox error={field.error}>
        <View style={styles.opener}>{children}</View>
        {onClear ? (
          <GlyphButton
            variant="plain"
            icon="close"
            label={`Clear ${field.label}`}
            onPress={onClear}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}

export function OptionField({
  options,
  value = null,
  onChange,
  icon,
  placeholder = 'Choose',
  clearable,
  disabled,
  ...field
}) {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  const canClear = clearable && !disabled && Boolean(text);
  return (
    <PickerFrame onClear={canClear ? () => onChange(null) : undefined} {...field}>
      <Touchable
        label={`${field.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        <Face icon={icon} text={text} placeholder={placeholder} arrow={!canClear} />
      </Touchable>
      <OptionSheet
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </PickerFrame>
  );
}

export function DayField({
  value,
  onChange,
  minimum,
  maximum,
  icon = 'calendar-blank-outline',
  placeholder = 'Choose a date',
  clearable,
  ...field
}) {
  const text = value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined;
  return (
    <PickerFrame onClear={clearable && value ? () => onChange(null) : undefined} {...field}>
      <DatePicker label={field.label} {...{ value, onChange, minimum, maximum }}>
        <Face icon={icon} text={text} placeholder={placeholder} />
      </DatePicker>
    </PickerFrame>
  );
}

export function ChoiceField({ options, value, onChange, clearable, ...field }) {
  return (
    <Field {...field}>
      <Segmented label={field.label} {...{ options, value, onChange, clearable }} />
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1 },
  face: { flexDirection: 'row', alignItems: 'center', minHeight: size.control - 2 },
  value: { flex: 1, fontSize: 16, paddingHorizontal: space.md, paddingVertical: space.sm },
  arrow: { marginRight: space.md },
});
