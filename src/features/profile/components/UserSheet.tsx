import type { PublicUser } from '@samesky/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/useSession';
import { useRequestDm } from '../../dm-requests';
import { openReportSheet, useBlockActions } from '../../moderation';
import { useRelationship } from '../hooks/useProfiles';

interface UserSheetProps {
  user: PublicUser;
  chatId?: string;
}

const useUserSheetStore = create<{ sheetProps: UserSheetProps | null }>(() => ({
  sheetProps: null,
}));

/** The author sheet: profile, request a DM, block, report. `chatId` supplies a report's evidence. */
export function openUserSheet(user: PublicUser, chatId?: string): void {
  useUserSheetStore.setState({ sheetProps: { user, chatId } });
}

function closeUserSheet(): void {
  useUserSheetStore.setState({ sheetProps: null });
}

function closeAndRun(action: () => void): void {
  closeUserSheet();
  action();
}

function UserHeading({ user, note }: { user: PublicUser; note?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 px-4 pb-3">
      <Avatar user={user} />
      <View className="flex-1">
        <Text role="heading" variant="row">
          {user.username}
        </Text>
        {note ? (
          <Text variant="meta" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function OwnUserSheet({ user }: UserSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  return (
    <Sheet onClose={closeUserSheet}>
      <UserHeading user={user} note={t('userSheet.you')} />
      <ActionRow
        icon="person"
        title={t('userSheet.viewProfile')}
        onPress={() => closeAndRun(() => navigate('Tabs', { screen: 'Profile' }, { pop: true }))}
      />
    </Sheet>
  );
}

function OtherUserSheet({ user, chatId }: UserSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  const requestDm = useRequestDm();
  const { blockUser, unblockUser } = useBlockActions(user);
  // The actions do not wait for this request, so the sheet is usable on a poor connection.
  const { isBlocked = false, isProfileShared = true } = useRelationship(user.id) ?? {};

  return (
    <Sheet onClose={closeUserSheet}>
      <UserHeading user={user} note={isBlocked ? t('userSheet.blocked') : undefined} />
      <ActionRow
        icon="person"
        title={t('userSheet.viewProfile')}
        trailing={
          !isProfileShared && (
            <Text variant="meta" tone="muted">
              {t('userSheet.notShared')}
            </Text>
          )
        }
        onPress={() => closeAndRun(() => navigate('SharedProfile', { username: user.username }))}
      />
      {isBlocked ? (
        <ActionRow
          icon="lock-open"
          title={t('userSheet.unblock')}
          onPress={() => closeAndRun(unblockUser)}
        />
      ) : (
        <>
          <ActionRow
            icon="chat-bubble"
            title={t('requestDm')}
            onPress={() => closeAndRun(() => requestDm(user))}
          />
          <ActionRow
            icon="block"
            title={t('userSheet.block')}
            isDestructive
            onPress={() => closeAndRun(blockUser)}
          />
        </>
      )}
      <ActionRow
        icon="flag"
        title={t('userSheet.report')}
        isDestructive
        onPress={() => closeAndRun(() => openReportSheet({ targetUserId: user.id, chatId }))}
      />
    </Sheet>
  );
}

export function UserSheetHost(): ReactElement | null {
  const currentUser = useCurrentUser();
  const sheetProps = useUserSheetStore(state => state.sheetProps);
  useEffect(() => closeUserSheet, []);

  if (!sheetProps) return null;
  return sheetProps.user.id === currentUser.id ? (
    <OwnUserSheet user={currentUser} />
  ) : (
    <OtherUserSheet {...sheetProps} />
  );
}
