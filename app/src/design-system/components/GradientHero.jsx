import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDesign } from '../theme';
import { column, radius, space } from '../tokens/metrics';
import { IconTile } from './Icon';
import { Text } from './Text';

export function GradientHero({ icon = 'card-account-details-outline', title, subtitle }) {
  const { colors } = useDesign();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const gradientId = useId();

  return (
    <View style={styles.hero}>
      {focused ? <StatusBar barStyle="light-content" /> : null}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primaryDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="88%" cy="18%" r="110" fill={colors.onFill} opacity={0.07} />
          <Circle cx="8%" cy="100%" r="60" fill={colors.onFill} opacity={0.06} />
        </Svg>
      </View>
      <View style={[column, styles.content, { paddingTop: top + space.xxxl }]}>
        <IconTile icon={icon} size={52} />
        <Text
          role="heading"
          variant="display"
          color="onFill"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="onFill">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    marginBottom: space.md,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  content: { padding: space.xxl, gap: space.xs },
  title: { marginTop: space.md },
});
