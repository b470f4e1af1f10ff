import { StyleSheet, View } from 'react-native';
import { space } from '../tokens/metrics';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label over its value, which is text or any element. */
export function DetailRow({ icon, label, value, color, trailing, onPress, children }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.row} onPress={onPress}>
      {icon ? <Icon name={icon} /> : null}
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {children ?? (
          <Text selectable={!onPress} color={color ?? (onPress ? 'brand' : 'text')}>
            {value ?? '—'}
          </Text>
        )}
      </View>
      {trailing}
    </Frame>
  );
}

export function MenuRow({ icon, tone = 'brand', leading, title, subtitle, trailing, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress ? <Icon name="chevron-right" /> : null;
  return (
    <Frame style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: space.xxs },
});
