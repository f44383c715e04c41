import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { create } from 'zustand';

import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

function cancelDialog(): void {
  closeDialog(false);
}

/** Resolves to true if the user confirms. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  cancelDialog();
  return new Promise(resolve => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDialogStore(state => state.dialog);
  useEffect(() => cancelDialog, []);

  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={cancelDialog}
    >
      <ScrollView
        testID="dialog"
        className="bg-backdrop"
        contentContainerClassName="grow justify-center px-5 py-12"
      >
        <Animated.View entering={FadeInDown.duration(180)}>
          <View className="w-full max-w-sm gap-2 self-center rounded-sheet bg-raised p-6">
            <Text role="heading" variant="section">
              {dialog.title}
            </Text>
            <Text tone="muted" className="mb-3">
              {dialog.message}
            </Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={cancelDialog}
            />
          </View>
        </Animated.View>
      </ScrollView>
    </Modal>
  );
}
