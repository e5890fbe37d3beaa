import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  select: (): void => void selectionAsync(),
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  warning: (): void => void notificationAsync(NotificationFeedbackType.Warning),
};
