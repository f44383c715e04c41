import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorText } from '../api/apiError';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const KINDS = {
  success: { name: 'check-circle', tone: 'primary' },
  info: { name: 'info', tone: 'primary' },
  error: { name: 'error', tone: 'danger' },
} as const;

interface Toast {
  text: string;
  kind: keyof typeof KINDS;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { text, kind } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-5 mt-2 items-center" style={{ top }}>
      <Animated.View key={toast.text} entering={FadeInUp} style={{ maxWidth: '100%' }}>
        <View
          role="alert"
          className="flex-row items-center gap-2.5 rounded-card border border-control bg-raised px-4 py-3"
        >
          <Icon {...KINDS[toast.kind]} size={20} />
          <Text className="shrink">{toast.text}</Text>
        </View>
      </Animated.View>
    </View>
  );
}
