import { linkPaths, type Channel, type Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../platform/AdaptersContext';
import { ActionRow } from '../../../shared/components/ActionRow';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { Sheet } from '../../../shared/components/Sheet';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useLinkSharing } from '../../../shared/hooks/useLinkSharing';
import { openReportSheet } from '../../moderation';
import { useDeletePost, usePinPost } from '../hooks/usePostMutations';
import { usePostNavigation } from '../hooks/usePostNavigation';

interface PostOptionsSheetProps {
  channel: Channel;
  post: Post;
  onClose(): void;
}

export function PostOptionsSheet({ channel, post, onClose }: PostOptionsSheetProps): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const { clipboard } = useAdapters();
  const { copyLink, shareLink } = useLinkSharing(linkPaths.post(post.id), channel.name);
  const { openEditor } = usePostNavigation(post);
  const pinning = usePinPost();
  const deletion = useDeletePost();
  const isPinned = channel.pinnedPostId === post.id;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function copyText(): void {
    clipboard.copyText(post.text).then(() => showToast(t('post.textCopied')), showErrorToast);
  }

  function togglePin(): void {
    pinning.mutate({ post, isPinned: !isPinned });
  }

  function reportPost(): void {
    openReportSheet({ postId: post.id });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(post);
  }

  return (
    <Sheet onClose={onClose}>
      <ActionRow
        icon="ios-share"
        title={t('post.share')}
        description={channel.privacy === 'private' ? t('post.followersOnly') : undefined}
        onPress={() => closeAndRun(shareLink)}
      />
      <ActionRow icon="link" title={t('post.copyLink')} onPress={() => closeAndRun(copyLink)} />
      {post.text !== '' && (
        <ActionRow
          icon="content-copy"
          title={t('post.copyText')}
          onPress={() => closeAndRun(copyText)}
        />
      )}
      {channel.role === 'owner' ? (
        <>
          <ActionRow icon="edit" title={t('post.edit')} onPress={() => closeAndRun(openEditor)} />
          <ActionRow
            icon="push-pin"
            title={t(isPinned ? 'post.unpin' : 'post.pin')}
            onPress={() => closeAndRun(togglePin)}
          />
          <ActionRow
            icon="delete-outline"
            title={t('post.delete')}
            isDestructive
            onPress={() => closeAndRun(confirmDeletion)}
          />
        </>
      ) : (
        <ActionRow
          icon="outlined-flag"
          title={t('post.report')}
          isDestructive
          onPress={() => closeAndRun(reportPost)}
        />
      )}
    </Sheet>
  );
}
