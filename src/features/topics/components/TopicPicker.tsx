import { countCharacters, foldLabel, LABEL_MAX_LENGTH, labelSchema } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { KeyboardAvoider } from '../../../shared/components/KeyboardAvoider';
import { Overlay } from '../../../shared/components/Overlay';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { Text } from '../../../shared/components/Text';
import { TopicCatalog } from './TopicCatalog';
import { TopicCompletionList } from './TopicCompletionList';

interface TopicPickerProps {
  selectedLabels: string[];
  /** Offered above the catalog. */
  suggestedLabels?: string[];
  /** Receives a normalized label that is not in `selectedLabels`. */
  onSelect(label: string): void;
  /** Called on dismissal and after a selection. It must unmount the picker. */
  onClose(): void;
}

function PickerContent({
  selectedLabels,
  suggestedLabels = [],
  onSelect,
  onClose,
}: TopicPickerProps): ReactElement {
  const { t } = useTranslation(['topics', 'common']);
  const [text, setText] = useState('');
  const typedLabel = labelSchema.safeParse(text).data;
  const isTooLong = countCharacters(foldLabel(text)) > LABEL_MAX_LENGTH;

  function selectLabel(label: string): void {
    if (!selectedLabels.includes(label)) onSelect(label);
    onClose();
  }

  return (
    <View className="w-full max-w-xl flex-1 self-center">
      <View className="flex-row items-center gap-1.5 p-2">
        <IconButton icon="close" accessibilityLabel={t('common:close')} onPress={onClose} />
        <Text role="heading" variant="section" className="flex-1">
          {t('picker.title')}
        </Text>
      </View>
      <View className="gap-2 px-5 pb-2">
        <SearchField
          autoFocus
          enterKeyHint="done"
          placeholder={t('picker.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => typedLabel && selectLabel(typedLabel)}
        />
        {isTooLong && (
          <Text role="alert" variant="meta" tone="danger" className="px-1">
            {t('common:form.tooLong', { count: LABEL_MAX_LENGTH })}
          </Text>
        )}
      </View>
      <ScrollView
        contentContainerClassName="px-5"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {typedLabel ? (
          <TopicCompletionList text={text} selectedLabels={selectedLabels} onSelect={selectLabel} />
        ) : (
          <TopicCatalog
            selectedLabels={selectedLabels}
            suggestedLabels={suggestedLabels}
            onSelect={selectLabel}
          />
        )}
      </ScrollView>
    </View>
  );
}

/**
 * Covers the screen while it is mounted. The text is state of `PickerContent`, because a portal
 * passes props on one render late, which makes a controlled input drop keystrokes.
 */
export function TopicPicker(pickerProps: TopicPickerProps): ReactElement {
  const { t } = useTranslation('topics');
  return (
    <Overlay
      variant="page"
      testID="topicPicker"
      accessibilityLabel={t('picker.title')}
      onClose={pickerProps.onClose}
    >
      <Screen>
        <KeyboardAvoider>
          <PickerContent {...pickerProps} />
        </KeyboardAvoider>
      </Screen>
    </Overlay>
  );
}
