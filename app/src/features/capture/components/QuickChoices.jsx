import { INTERESTS, isClosed, localDay } from '@lead-capture/core';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, radius, Row, Segmented, size, space, Text, useDesign } from '../../../design-system';
import { useToday } from '../../../hooks/useToday';
import { DatePicker } from '../../../native/DatePicker';
import { formatDay } from '../../../utils/format';
import { PERSON_LABELS, tonedOptions } from '../../../utils/labels';

const LABEL_WIDTH = 66;
const CHOICES_WIDTH = 270;

/** The label is beside the choices where there is room, which saves a line of the screen. */
function Choice({ label, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="xs">
      <Text variant="label" color="muted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <Row gap="xs" style={[styles.choices, { flexBasis: CHOICES_WIDTH * fontScale }]}>
        {children}
      </Row>
    </Row>
  );
}

function NextStep({ control }) {
  const { colors, tones } = useDesign();
  const today = useToday();
  const { value, onChange } = useController({ control, name: 'next_follow_up' }).field;
  const inDays = (days) => localDay(addDays(parseISO(today), days));
  const options = [
    { value: null, label: 'None' },
    { value: inDays(1), label: 'Tomorrow' },
    { value: inDays(7), label: 'Next week' },
  ];
  const isOtherDay = !options.some((option) => option.value === value);
  const surface = isOtherDay
    ? { backgroundColor: colors.card, borderColor: tones.brand.text }
    : { backgroundColor: colors.sunken, borderColor: colors.sunken };

  return (
    <Choice label="Next step">
      <View style={styles.grow}>
        <Segmented label="Next step" options={options} value={value} onChange={onChange} />
      </View>
      <DatePicker label={PERSON_LABELS.next_follow_up} value={value} onChange={onChange}>
        <View style={[styles.date, surface]}>
          {isOtherDay ? (
            <Text variant="label" color="brand">
              {formatDay(value)}
            </Text>
          ) : (
            <Icon name="calendar-blank-outline" />
          )}
        </View>
      </DatePicker>
    </Choice>
  );
}

/** What is one tap while the visitor is still there. A next step is no follow-up: the lead stays New. */
export function QuickChoices({ control }) {
  const { value, onChange } = useController({ control, name: 'interest' }).field;
  const status = useWatch({ control, name: 'status' });
  const options = tonedOptions(INTERESTS);
  return (
    <>
      <Choice label={PERSON_LABELS.interest}>
        <View style={styles.grow}>
          <Segmented clearable label={PERSON_LABELS.interest} {...{ options, value, onChange }} />
        </View>
      </Choice>
      {isClosed({ status }) ? null : <NextStep control={control} />}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1 },
  date: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
