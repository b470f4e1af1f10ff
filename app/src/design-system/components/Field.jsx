import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius, size, space } from '../tokens/metrics';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { RevealContext } from './ScrollArea';
import { Text } from './Text';

/** The label above any input, and its error or hint beneath. */
export function Field({ id, label, error, hint, focused, style, children }) {
  const frame = useRef(null);
  const reveal = useContext(RevealContext);
  // Focusing shows the input alone, which can leave its error under the save bar.
  useEffect(() => {
    if (focused && error) reveal(frame.current);
  }, [focused, error, reveal]);

  return (
    <Stack ref={frame} gap="xs" style={style}>
      {label ? (
        <Text variant="label" color={error ? 'danger' : 'muted'}>
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text
          id={id && `${id}-note`}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The outlined box around an input. A `tone` tints it, and when `loud` outlines it too. */
export function FieldBox({ error, focused, tone, loud, style, children }) {
  const { colors, tones } = useDesign();
  const restingColor = focused || loud ? tones[tone ?? 'brand'].text : colors.outline;
  const borderColor = error ? tones.danger.text : restingColor;
  const surface = {
    borderColor,
    backgroundColor: tone ? tones[tone].tint : colors.card,
    boxShadow: focused || loud ? `0 0 0 1px ${borderColor}` : undefined,
  };
  return <View style={[styles.box, surface, style]}>{children}</View>;
}

export function FieldIcon({ name }) {
  return name ? <Icon name={name} style={styles.icon} /> : null;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  icon: { marginLeft: space.md },
});
