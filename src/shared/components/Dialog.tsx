import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { create } from 'zustand';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useCloseOnNavigation } from '../navigation/useCloseOnNavigation';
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

function ConfirmationDialog({ dialog }: { dialog: Confirmation }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  useCloseOnNavigation(cancelDialog);
  useEffect(() => {
    if (isKeyboardVisible) Keyboard.dismiss();
  }, [isKeyboardVisible]);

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
        keyboardShouldPersistTaps="handled"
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

/** Unmounting cancels the open dialog, so that it does not outlive its account. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore(state => state.dialog);
  useEffect(() => cancelDialog, []);
  return dialog && <ConfirmationDialog dialog={dialog} />;
}
