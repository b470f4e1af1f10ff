import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { useDesign } from '../theme';
import { column, radius, shadow, size, space } from '../tokens/metrics';
import { MOST_BAR_SCALE } from '../tokens/typography';
import { useBottomInset } from '../useBottomInset';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
  news: 'bell-ring',
};
const BRIEF_MS = 3000;
const LONG_MS = 7000;

const useClearances = create(() => ({}));

/** Keeps toasts at least `height` above the window's bottom edge, clear of a pinned bar. */
export function useToastClearance(height) {
  const id = useId();
  useEffect(() => {
    if (height === 0) return undefined;
    useClearances.setState({ [id]: height });
    return () => {
      const others = { ...useClearances.getState() };
      delete others[id];
      useClearances.setState(others, true);
    };
  }, [id, height]);
}

let isBriefShown = false;

export function showToast(message, { type = 'success', action } = {}) {
  isBriefShown = !action && !['error', 'news'].includes(type);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: isBriefShown ? BRIEF_MS : LONG_MS,
  });
}

export const hideToast = () => Toast.hide();

/** Hides a mere confirmation. An error, news or an Undo stays. */
export function hideBriefToast() {
  if (isBriefShown) hideToast();
}

function ToastMessage({ type, text1: message, isVisible, hide, props: { action } }) {
  const { colors } = useDesign();
  const bottomInset = useBottomInset();
  const clearance = useClearances((heights) => Math.max(bottomInset, ...Object.values(heights)));
  if (!isVisible) return null;

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View style={[column, styles.frame, { paddingBottom: clearance + space.xxl }]}>
      <View
        role="alert"
        style={[
          styles.card,
          { backgroundColor: type === 'error' ? colors.destructive : colors.toast },
        ]}
      >
        <View style={styles.content}>
          <Icon name={ICONS[type]} color="onFill" />
          <Text color="onFill" maxFontSizeMultiplier={MOST_BAR_SCALE} style={styles.message}>
            {message}
          </Text>
        </View>
        {action ? (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <Text
              variant="strong"
              maxFontSizeMultiplier={MOST_BAR_SCALE}
              color={type === 'error' ? 'onFill' : 'toastAction'}
            >
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const renderMessage = (toast) => <ToastMessage {...toast} />;
const renderers = Object.fromEntries(Object.keys(ICONS).map((type) => [type, renderMessage]));

export function ToastHost() {
  return (
    <Toast
      config={renderers}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

// Taps pass through a toast to whatever lies beneath, except on its action.
const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    minHeight: size.control,
    borderRadius: radius.md,
    boxShadow: shadow.raised,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
