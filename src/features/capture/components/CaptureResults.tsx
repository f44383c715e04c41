import type { Capture } from '@samesky/contract';
import { clsx } from 'clsx';
import { upperFirst } from 'es-toolkit/string';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { Button } from '../../../shared/components/Button';
import { Gradient } from '../../../shared/components/Gradient';
import { QueryView } from '../../../shared/components/QueryView';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useBottomInset } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { colors } from '../../../shared/theme/tokens';
import { TopicPicker } from '../../topics';
import { useSuggestions } from '../hooks/useCapture';
import { useLabelEditor } from '../hooks/useLabelEditor';
import { useLatestPhotoUri } from '../store/latestPhotoStore';
import { CaptureHeader } from './CaptureHeader';
import { CollapsingBar } from './CollapsingBar';
import { SuggestionSections } from './SuggestionSections';

/** A whole screen. It does not use `Screen`, because its artwork scrolls under the status bar. */
export function CaptureResults({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const photoUri = useLatestPhotoUri(capture.id);
  const editor = useLabelEditor(capture);
  const suggestionsQuery = useSuggestions(capture.id);
  const refreshControl = usePullToRefresh(suggestionsQuery.refetch);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const [topLabel] = editor.labels;
  const hasNoMatch = suggestionsQuery.data?.every(item => item.sharedLabels.length === 0);

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  function openChatEditor(): void {
    navigation.navigate('ChatEditor', {
      topic: topLabel,
      lat: capture.lat?.toString(),
      lng: capture.lng?.toString(),
    });
  }

  return (
    <View className="flex-1 bg-background">
      <Animated.ScrollView refreshControl={refreshControl} onScroll={handleScroll}>
        <CaptureHeader editor={editor} photoUri={photoUri} onOpenPicker={openPicker} />
        {/* Not collapsable, for the reason given in `Button`. */}
        <View
          collapsable={false}
          aria-busy={editor.isSaving}
          className={clsx('pb-6', editor.isSaving && 'opacity-50')}
        >
          <QueryView query={suggestionsQuery}>
            {suggestions => <SuggestionSections suggestions={suggestions} labels={editor.labels} />}
          </QueryView>
        </View>
      </Animated.ScrollView>
      <CollapsingBar title={upperFirst(topLabel ?? '')} scrollOffset={scrollOffset} />
      <View className="px-5 pt-1" style={{ paddingBottom: bottomInset }}>
        <View className="pointer-events-none absolute inset-x-0 -top-6 h-6">
          <Gradient colors={[colors.background, colors.background]} opacities={[0, 1]} />
        </View>
        {topLabel ? (
          <Button
            label={t('suggestions.createChat')}
            icon="add"
            variant={hasNoMatch ? 'primary' : 'raised'}
            onPress={openChatEditor}
          />
        ) : (
          <Button
            label={t('suggestions.retake')}
            icon="photo-camera"
            variant="raised"
            onPress={() => navigation.popTo('Tabs', { screen: 'Camera' })}
          />
        )}
      </View>
      {isPickerOpen && (
        <TopicPicker
          selectedLabels={editor.labels}
          suggestedLabels={editor.alternativeLabels}
          onSelect={editor.prependLabel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
