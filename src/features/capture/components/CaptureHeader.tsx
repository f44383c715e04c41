import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../../shared/components/Chip';
import { Text } from '../../../shared/components/Text';
import { AddableTopicChip, RemovableTopicChip } from '../../topics';
import type { LabelEditor } from '../hooks/useLabelEditor';
import { CaptureArtwork } from './CaptureArtwork';

/** The height of the artwork below the status bar. */
const ARTWORK_HEIGHT = 190;
/** The topic picker offers the remaining alternatives. */
const ALTERNATIVE_CHIP_COUNT = 4;
const LARGE_TITLE_MAX_LENGTH = 18;

function CaptureTitle({ editor }: { editor: LabelEditor }): ReactElement {
  const { t } = useTranslation('capture');
  const [topLabel] = editor.labels;
  if (topLabel) {
    return (
      <View>
        <Text variant="meta">{t('suggestions.looksLike')}</Text>
        <Text
          role="heading"
          variant={topLabel.length > LARGE_TITLE_MAX_LENGTH ? 'headline' : 'title'}
          numberOfLines={3}
        >
          {upperFirst(topLabel)}
        </Text>
      </View>
    );
  }

  const textKey = editor.alternativeLabels.length > 0 ? 'chooseTopic' : 'noTopic';
  return (
    <View className="gap-1 pt-4">
      <Text role="heading" variant="title">
        {t(`suggestions.${textKey}`)}
      </Text>
      <Text tone="muted">{t(`suggestions.${textKey}Message`)}</Text>
    </View>
  );
}

interface CaptureHeaderProps {
  editor: LabelEditor;
  photoUri: string | null;
  onOpenPicker(): void;
}

export function CaptureHeader({
  editor,
  photoUri,
  onOpenPicker,
}: CaptureHeaderProps): ReactElement {
  const { t } = useTranslation('capture');
  const { top } = useSafeAreaInsets();
  const alternativeCount = editor.canAddLabel ? ALTERNATIVE_CHIP_COUNT : 0;
  return (
    <>
      <View style={{ height: top + ARTWORK_HEIGHT }}>
        <CaptureArtwork photoUri={photoUri} labels={editor.labels} />
      </View>
      <View className="-mt-11 gap-1.5 px-5 pb-1">
        <CaptureTitle editor={editor} />
        <View className="flex-row flex-wrap gap-x-2">
          {editor.labels.map(label => (
            <RemovableTopicChip key={label} label={label} onRemove={editor.removeLabel} />
          ))}
          {editor.alternativeLabels.slice(0, alternativeCount).map(label => (
            <AddableTopicChip key={label} label={label} onAdd={editor.appendLabel} />
          ))}
          {editor.canAddLabel && (
            <Chip icon="edit" label={t('suggestions.typeTopic')} onPress={onOpenPicker} />
          )}
        </View>
        {!editor.canAddLabel && (
          <Text variant="meta" tone="muted">
            {t('suggestions.topicLimit')}
          </Text>
        )}
      </View>
    </>
  );
}
