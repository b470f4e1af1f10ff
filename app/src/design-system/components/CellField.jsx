import { useId, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '../tokens/metrics';
import { textVariants } from '../tokens/typography';
import { useFocus } from '../useFocus';
import { BareInput } from './BareInput';
import { Field, FieldBox } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MARKS = {
  scanned: { tone: 'brand', icon: 'line-scan', name: 'Scanned' },
  doubtful: { tone: 'warning', icon: 'alert', loud: true, name: 'Scanned, and doubtful' },
};
const { fontSize: FULL_SIZE } = textVariants.input;
const LEAST_SIZE = 12;
// Of the font's size, and a little over the average.
const CHARACTER_WIDTH = 0.56;

function sizeToFit(text, width) {
  const fitting = Math.floor((width - 2 * space.md) / (CHARACTER_WIDTH * text.length));
  return Math.min(FULL_SIZE, Math.max(LEAST_SIZE, fitting));
}

/**
 * A text field with its label inside, for a form that must fit one screen. A long value shrinks to
 * show whole until it is edited. `mark` is 'scanned' or 'doubtful'; `children` go under the value.
 */
export function CellField({ label, mark, error, hint, style, trailing, children, ...input }) {
  const id = useId();
  const { fontScale } = useWindowDimensions();
  const [focused, focusListeners] = useFocus(input);
  const [width, setWidth] = useState(Infinity);
  const { tone, icon, loud, name } = MARKS[mark] ?? {};
  const describedBy = [mark && `${id}-scanned`, (error || hint) && `${id}-note`];
  const shrinks = !focused && !input.multiline && input.value && fontScale <= 1;
  const labelColor = loud ? tone : 'muted';
  const text = {
    // Padding would scroll away with several lines, and let them run under the label.
    [input.multiline ? 'marginTop' : 'paddingTop']:
      space.xs + textVariants.caption.lineHeight * fontScale,
    fontSize: shrinks ? sizeToFit(input.value, width) : FULL_SIZE,
  };

  return (
    <Field {...{ id, error, hint, focused, style }}>
      <FieldBox error={error} focused={focused} tone={tone} loud={loud} style={styles.box}>
        <View
          style={styles.line}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <BareInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={describedBy.filter(Boolean).join(' ') || undefined}
            accessibilityHint={error || hint || name}
            style={[styles.input, input.multiline && styles.multiline, text]}
            {...input}
            {...focusListeners}
          />
          {trailing}
        </View>
        <Row aria-hidden style={styles.labels}>
          <Text variant="caption" color={error ? 'danger' : labelColor} numberOfLines={1}>
            {label}
          </Text>
          {mark ? (
            <View id={`${id}-scanned`} aria-label={name}>
              <Icon name={icon} size={14} color={tone} />
            </View>
          ) : null}
        </Row>
        {children}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { paddingBottom: space.xs },
  // On phones it grows by itself.
  multiline: {
    minHeight: size.control + space.sm,
    paddingTop: 0,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  labels: {
    position: 'absolute',
    top: space.xs,
    left: space.md,
    right: space.sm,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
