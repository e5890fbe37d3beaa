import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  warning: (): void => void notificationAsync(NotificationFeedbackType.Warning),
};
