import { localDay } from '@lead-capture/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

// Midnight in the phone's own time zone, so a calendar day never shifts.
const toDate = (day) => (day ? parseISO(day) : undefined);

function pickerProps({ value, minimum, maximum }) {
  let start = value || localDay(new Date());
  if (minimum && start < minimum) start = minimum;
  if (maximum && start > maximum) start = maximum;
  return {
    mode: 'date',
    value: toDate(start),
    minimumDate: toDate(minimum),
    maximumDate: toDate(maximum),
  };
}

/** iOS has a calendar view but no dialog around it. */
function CalendarDialog({ label, picker, onPick, onClose }) {
  const { colors } = useTheme();
  const [date, setDate] = useState(picker.value);
  const confirm = () => {
    onClose();
    onPick(date);
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text variant="titleMedium" role="heading" style={styles.title}>
            {label}
          </Text>
          <DateTimePicker
            {...picker}
            value={date}
            display="inline"
            accentColor={colors.primary}
            onValueChange={(_event, picked) => setDate(picked)}
          />
          <View style={styles.actions}>
            <Button contentStyle={styles.action} onPress={onClose}>
              Cancel
            </Button>
            <Button contentStyle={styles.action} onPress={confirm}>
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** Opens the platform's calendar when `children` is pressed. Days are 'YYYY-MM-DD' or null. */
export function DatePicker({ label, value, onChange, minimum, maximum, children }) {
  const [calendarOpen, setCalendarOpen] = useState(false);
  const picker = pickerProps({ value, minimum, maximum });
  const pick = (date) => onChange(localDay(date));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, onValueChange: (_event, date) => pick(date) });
    } else {
      setCalendarOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? format(toDate(value), 'PPP') : 'Not set'}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={open}
      >
        {children}
      </Pressable>
      {calendarOpen && (
        <CalendarDialog
          label={label}
          picker={picker}
          onPick={pick}
          onClose={() => setCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: 20, paddingVertical: 8 },
  title: { paddingHorizontal: 16, paddingTop: 8 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: 8 },
  action: { minHeight: 44 },
});
