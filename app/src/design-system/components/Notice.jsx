import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius, space } from '../tokens/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted banner. Give it `onPress` or `actions`, not both. */
export function Notice({ tone = 'info', icon, title, message, actions = [], onPress, children }) {
  const { tint, edge } = useDesign().tones[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
      <Frame
        onPress={onPress}
        style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}
      >
        <Row>
          <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} color={tone} />
          <View style={styles.texts}>
            {title ? (
              <Text variant="strong" color={tone}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text variant="label" color={title ? 'text' : tone}>
                {message}
              </Text>
            ) : null}
          </View>
          {onPress ? <Icon name="chevron-right" color={tone} /> : null}
        </Row>
        {children}
        {actions.length > 0 ? (
          <Row wrap>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                compact
                variant={index === 0 ? 'primary' : 'quiet'}
                {...action}
              />
            ))}
          </Row>
        ) : null}
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  texts: { flex: 1, gap: space.xxs },
});
