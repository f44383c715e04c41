import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './Text';

interface FieldProps {
  label: string;
  children: ReactNode;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({ label, children, accessory, hint, error }: FieldProps): ReactElement {
  // On a phone, the role `alert` announces nothing.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3 px-1">
        <Text variant="metaStrong" tone="muted" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="meta" tone="danger" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
