export { useAppBadge } from './hooks/useAppBadge';
export { useNotificationDelivery } from './hooks/useNotificationDelivery';
export { useNotificationPresses } from './hooks/useNotificationPresses';
export { useNotificationPrompt } from './hooks/useNotificationPrompt';
export { showPendingNotifications } from './services/notificationService';
