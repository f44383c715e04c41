import type { PublicUser } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { Icon } from '../../../shared/components/Icon';
import { Sheet } from '../../../shared/components/Sheet';
import { useImagePicker } from '../../../shared/hooks/useImagePicker';
import { colors } from '../../../shared/theme/tokens';
import { useAvatarUpdate } from '../hooks/useUserUpdates';
import { PROFILE_AVATAR_SIZE } from './ProfileCard';

export function AvatarEditor({ user }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation('profile');
  const pickImage = useImagePicker();
  const { mutate: setAvatar, isPending } = useAvatarUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function chooseAvatar(): Promise<void> {
    setIsSheetOpen(false);
    const image = await pickImage();
    if (image) setAvatar(image.uri);
  }

  function removeAvatar(): void {
    setIsSheetOpen(false);
    setAvatar(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(user.avatarUrl ? 'avatar.change' : 'avatar.add')}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => (user.avatarUrl ? setIsSheetOpen(true) : chooseAvatar())}
        className="active:opacity-70"
      >
        <Avatar user={user} size={PROFILE_AVATAR_SIZE} />
        {isPending && (
          <View className="absolute inset-0 items-center justify-center rounded-full bg-scrim">
            <ActivityIndicator aria-hidden color={colors.text} />
          </View>
        )}
        <View className="absolute -bottom-1 -right-1 h-9 w-9 items-center justify-center rounded-full border-4 border-raised bg-primary">
          <Icon name="photo-camera" size={16} tone="onPrimary" />
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={t('avatar.title')} onClose={() => setIsSheetOpen(false)}>
          <ActionRow icon="photo-library" title={t('avatar.choose')} onPress={chooseAvatar} />
          <ActionRow
            icon="delete"
            title={t('avatar.remove')}
            isDestructive
            onPress={removeAvatar}
          />
        </Sheet>
      )}
    </>
  );
}
