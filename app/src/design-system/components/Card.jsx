import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDesign } from '../theme';
import { radius, shadow, space } from '../tokens/metrics';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const withDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 ? <Divider bold /> : null}
      {child}
    </Fragment>
  ));

export function Card({ divided, selected, style, children, ...props }) {
  const { colors, tones } = useDesign();
  const Frame = props.onPress ? Touchable : View;
  const surface = selected
    ? { backgroundColor: tones.brand.tint, borderColor: tones.brand.text }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Frame style={[styles.card, divided && styles.divided, surface, style]} {...props}>
      {divided ? withDividers(children) : children}
    </Frame>
  );
}

export function Section({ title, children }) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadow.card,
  },
  divided: { paddingVertical: space.xs, gap: 0 },
  title: { paddingLeft: space.xs },
});
