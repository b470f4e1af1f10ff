import * as Haptics from 'expo-haptics';

// A phone that cannot vibrate has nothing to report.
const ignore = () => {};

export function tapFeedback() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function successFeedback() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
