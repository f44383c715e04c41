import {
  createChatRequestSchema,
  getCoordinates,
  LABEL_MAX_COUNT,
  NAME_MAX_LENGTH,
  type Coordinates,
  type CreateChatRequest,
} from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { FormLayout } from '../../../shared/forms/FormLayout';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useDiscardConfirmation } from '../../../shared/forms/useDiscardConfirmation';
import { showSubmitError, useValidatedForm } from '../../../shared/forms/useValidatedForm';
import { LocationField } from '../../location';
import { TopicField } from '../../topics';
import { CHAT_TYPE_ICONS, PRIVACY_ICONS } from './chatIcons';

const USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface ChatFormProps {
  defaultValues: CreateChatRequest;
  submitLabel: string;
  /** Must call `markAsSaved` before it navigates away. The form shows a rejection. */
  onSubmit(values: CreateChatRequest, markAsSaved: () => void): Promise<void>;
}

export function ChatForm({ defaultValues, submitLabel, onSubmit }: ChatFormProps): ReactElement {
  const { t } = useTranslation('chats');
  const form = useValidatedForm(createChatRequestSchema, defaultValues);
  const { errors, isDirty, isSubmitting } = form.formState;
  const markAsSaved = useDiscardConfirmation(isDirty);
  const values = { ...defaultValues, ...form.watch() };
  const isPublic = values.privacy === 'public';

  const submitForm = form.handleSubmit(async request => {
    try {
      await onSubmit(request, markAsSaved);
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  function setLocation(coordinates: Coordinates | null): void {
    form.setValue('lat', coordinates?.lat ?? null, { shouldDirty: true });
    form.setValue('lng', coordinates?.lng ?? null, { shouldDirty: true });
  }

  return (
    <FormLayout
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        characterLimit={NAME_MAX_LENGTH}
        enterKeyHint="done"
      />
      <TopicField
        label={t('editor.topics')}
        labels={values.topicLabels}
        maxCount={LABEL_MAX_COUNT}
        hint={t(isPublic ? 'editor.topicsHint' : 'editor.privateTopicsHint')}
        error={errors.topicLabels?.message}
        onChange={labels => form.setValue('topicLabels', labels, USER_INPUT)}
      />
      <LocationField
        value={getCoordinates(values)}
        description={t(
          isPublic ? 'editor.locationDescription' : 'editor.privateLocationDescription',
        )}
        onChange={setLocation}
      />
      <OptionGroup
        label={t('privacy.label')}
        options={(['public', 'private'] as const).map(value => ({
          value,
          icon: PRIVACY_ICONS[value],
          title: t(`privacy.${value}`),
          description: t(`privacy.${value}Description`),
        }))}
        value={values.privacy}
        onChange={privacy => form.setValue('privacy', privacy, USER_INPUT)}
      />
      <OptionGroup
        label={t('type.label')}
        options={(['regular', 'interview'] as const).map(value => ({
          value,
          icon: CHAT_TYPE_ICONS[value],
          title: t(`type.${value}`),
          description: t(`type.${value}Description`),
        }))}
        value={values.type}
        onChange={type => form.setValue('type', type, USER_INPUT)}
      />
    </FormLayout>
  );
}
