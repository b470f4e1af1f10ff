import { StyleSheet, View } from 'react-native';
import { space } from '../tokens/metrics';

export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }) {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
