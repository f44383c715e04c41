import { getPostPreview, type Post, type PublicUser } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useIsKeyboardVisible } from '../../../shared/hooks/useIsKeyboardVisible';
import { ImageViewer, LinkedText } from '../../messages';
import { getExcerpt } from '../services/excerpt';
import { PostImage } from './PostImage';
import { PostTimestamp } from './PostTimestamp';

const EXCERPT_LENGTH = 100;
const EXCERPT_LENGTH_BESIDE_IMAGE = 64;

interface DiscussedPostProps {
  post: Post;
  /** Undefined while the channel loads. */
  author: PublicUser | undefined;
}

function PostByline({ post, author }: DiscussedPostProps): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1.5">
      {author && (
        <Text variant="metaStrong" tone="primary" numberOfLines={1} className="shrink">
          @{author.username}
        </Text>
      )}
      <PostTimestamp post={post} />
    </View>
  );
}

/** The post above its discussion. It gives its space to the comments while the keyboard is open. */
export function DiscussedPost({ post, author }: DiscussedPostProps): ReactElement | null {
  const { t } = useTranslation('channels');
  const isKeyboardVisible = useIsKeyboardVisible();
  const [overlay, setOverlay] = useState<'text' | 'image' | null>(null);
  if (isKeyboardVisible) return null;

  const preview = getPostPreview(post.text) || t('post.photo');
  const excerpt = getExcerpt(preview, post.image ? EXCERPT_LENGTH_BESIDE_IMAGE : EXCERPT_LENGTH);
  return (
    <Card className="mx-3.5 mb-1 flex-row">
      {post.image && (
        <Pressable
          role="button"
          aria-label={t('post.viewPhoto')}
          onPress={() => setOverlay('image')}
          className="py-3.5 pl-3.5 active:opacity-70"
        >
          <RemoteImage
            url={post.image.thumbnailUrl}
            className="h-[72px] w-[72px] rounded-xl bg-control"
          />
        </Pressable>
      )}
      <Pressable
        role="button"
        accessibilityHint={t('discussion.showPost')}
        onPress={() => setOverlay('text')}
        className="flex-1 gap-0.5 p-3.5 active:opacity-70"
      >
        <PostByline post={post} author={author} />
        {excerpt === null ? (
          <Text>{preview}</Text>
        ) : (
          <Text>
            {excerpt}…{' '}
            <Text variant="bodyStrong" tone="primary">
              {t('post.readMore')}
            </Text>
          </Text>
        )}
      </Pressable>
      {overlay === 'image' && post.image && (
        <ImageViewer url={post.image.url} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'text' && (
        <Sheet onClose={() => setOverlay(null)}>
          <View className="gap-3 px-3 pb-3">
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <PostByline post={post} author={author} />
              </View>
              <IconButton
                icon="close"
                variant="filled"
                accessibilityLabel={t('discussion.closePost')}
                onPress={() => setOverlay(null)}
              />
            </View>
            {post.image && <PostImage image={post.image} />}
            <LinkedText text={post.text} />
          </View>
        </Sheet>
      )}
    </Card>
  );
}
