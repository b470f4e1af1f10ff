import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDesign, useInk } from '../theme';
import { radius, size, space } from '../tokens/metrics';
import { MOST_BAR_SCALE } from '../tokens/typography';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const buttonLooks = ({ colors, tones }) => ({
  primary: { fill: colors.primary, ink: 'onFill' },
  secondary: { fill: tones.brand.tint, ink: 'brand' },
  quiet: { ink: 'brand' },
  danger: { fill: colors.destructive, ink: 'onFill' },
  dangerQuiet: { fill: tones.danger.tint, ink: 'danger' },
});

/** `hint` is a second line that says what the button will do. */
export function Button({ label, hint, variant = 'primary', icon, busy, compact, style, ...props }) {
  const { fill, ink } = buttonLooks(useDesign())[variant];
  const spinnerColor = useInk(ink);
  return (
    <Touchable
      label={hint ? `${label}. ${hint}` : label}
      busy={busy}
      style={[styles.button, !compact && styles.roomy, { backgroundColor: fill }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden size={18} color={spinnerColor} /> : null}
      {icon && !busy ? <Icon name={icon} color={ink} /> : null}
      <Text
        variant="strong"
        color={ink}
        center
        maxFontSizeMultiplier={MOST_BAR_SCALE}
        style={styles.label}
      >
        {label}
        {hint ? (
          <Text variant="caption" color={ink} maxFontSizeMultiplier={MOST_BAR_SCALE}>
            {`\n${hint}`}
          </Text>
        ) : null}
      </Text>
    </Touchable>
  );
}

const iconButtonLooks = ({ colors }) => ({
  outlined: {
    frame: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    ink: 'text',
  },
  plain: { ink: 'muted' },
  overlay: { frame: { backgroundColor: colors.scrim }, ink: 'onFill' },
});

export function GlyphButton({
  icon,
  label,
  count = 0,
  variant = 'outlined',
  color,
  style,
  ...props
}) {
  const theme = useDesign();
  const { frame, ink } = iconButtonLooks(theme)[variant];
  return (
    <Touchable
      label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.iconButton, frame, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color ?? ink} />
      {count > 0 ? (
        <View style={[styles.count, { backgroundColor: theme.colors.primary }]}>
          <Text variant="tag" color="onFill" center maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

export function ActionSquare({ icon, label, tone = 'brand', ...props }) {
  return (
    <Touchable label={label} style={styles.square} {...props}>
      <IconTile icon={icon} tone={tone} size={size.control} />
      <Text variant="tag" color="muted" center maxFontSizeMultiplier={MOST_BAR_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  roomy: { minHeight: size.control, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
  },
  square: { flexGrow: 1, alignItems: 'center', gap: space.xs },
});
