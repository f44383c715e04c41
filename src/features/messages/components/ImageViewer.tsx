import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { useCloseOnNavigation } from '../../../shared/navigation/useCloseOnNavigation';
import { colors } from '../../../shared/theme/tokens';
import { useImageSize } from '../hooks/useImageSize';
import { useZoomGestures } from '../hooks/useZoomGestures';

interface ImageViewerProps {
  /** An image URL from the API. */
  url: string;
  onClose(): void;
}

/** A full-screen viewer with zoom, open while it is mounted. */
export function ImageViewer({ url, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { top } = useSafeAreaInsets();
  const imageSize = useImageSize(url);
  const { gesture, zoomStyle, isZoomed, toggleZoom, measureViewport } = useZoomGestures(
    imageSize.data,
    onClose,
  );
  useCloseOnNavigation(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photo')}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View testID="imageViewer" className="flex-1 justify-center overflow-hidden bg-background">
          {imageSize.isPending && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              size="large"
              color={colors.primary}
            />
          )}
          {imageSize.isLoadingError && (
            <EmptyState icon="broken-image" title={t('viewer.loadFailed')}>
              <Button
                label={t('common:retry')}
                icon="refresh"
                variant="secondary"
                size="medium"
                onPress={imageSize.refetch}
              />
            </EmptyState>
          )}
          {imageSize.data && (
            <GestureDetector gesture={gesture}>
              <View collapsable={false} className="flex-1" onLayout={measureViewport}>
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                  <RemoteImage
                    url={url}
                    accessible
                    aria-label={t('photo')}
                    resizeMode="contain"
                    className="flex-1"
                  />
                </Animated.View>
              </View>
            </GestureDetector>
          )}
          <View
            pointerEvents="box-none"
            className="absolute inset-x-3.5 mt-2 flex-row justify-between"
            style={{ top }}
          >
            <IconButton
              icon="close"
              variant="overlay"
              accessibilityLabel={t('common:close')}
              onPress={onClose}
            />
            {imageSize.data && (
              <IconButton
                icon={isZoomed ? 'zoom-out' : 'zoom-in'}
                variant="overlay"
                accessibilityLabel={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
                onPress={toggleZoom}
              />
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
