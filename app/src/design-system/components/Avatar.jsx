import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius } from '../tokens/metrics';
import { Text } from './Text';

const TONES = ['brand', 'info', 'success', 'warning'];

function monogramOf(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '?');
  const last = letters.length > 1 ? letters[letters.length - 1] : '';
  return `${letters[0]}${last}`.toUpperCase();
}

function toneOf(name) {
  const sum = Array.from(name).reduce((total, letter) => total + letter.codePointAt(0), 0);
  return TONES[sum % TONES.length];
}

export function Avatar({ name, size = 44 }) {
  const tone = toneOf(name);
  const { tint, edge } = useDesign().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint, borderColor: edge },
      ]}
    >
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {monogramOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
