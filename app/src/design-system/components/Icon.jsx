import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';
import { useDesign, useInk } from '../theme';

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'muted', style }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useInk(color)} style={style} />
  );
}

export const RadioMark = ({ checked, size = 22 }) => (
  <Icon
    name={checked ? 'radiobox-marked' : 'radiobox-blank'}
    size={size}
    color={checked ? 'brand' : 'outline'}
  />
);

export function IconTile({ icon, tone = 'brand', size = 40, round }) {
  const { tint, edge } = useDesign().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
