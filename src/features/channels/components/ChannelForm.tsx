import {
  createChannelRequestSchema,
  DESCRIPTION_MAX_LENGTH,
  getCoordinates,
  NAME_MAX_LENGTH,
  type Channel,
  type Coordinates,
  type Privacy,
  type UploadedImage,
} from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { FormLayout } from '../../../shared/forms/FormLayout';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useDiscardConfirmation } from '../../../shared/forms/useDiscardConfirmation';
import { showSubmitError, useValidatedForm } from '../../../shared/forms/useValidatedForm';
import { LocationField } from '../../location';
import { TopicField } from '../../topics';
import { useSaveChannel } from '../hooks/useChannelMutations';
import { usePictureUpload } from '../hooks/usePictureUpload';
import { ChannelPictureField } from './ChannelPictureField';
import { DeleteChannelRow } from './DeleteChannelRow';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface ChannelFormProps {
  /** The channel to edit. Without it, the form creates one. */
  channel?: Channel;
  onSaved(channel: Channel): void;
}

export function ChannelForm({ channel, onSaved }: ChannelFormProps): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const form = useValidatedForm(createChannelRequestSchema, {
    name: channel?.name ?? '',
    description: channel?.description ?? '',
    privacy: channel?.privacy ?? 'public',
    tag: channel?.tag ?? null,
    lat: channel?.lat ?? null,
    lng: channel?.lng ?? null,
  });
  const values = form.watch();
  const [imageUrl, setImageUrl] = useState(channel?.imageUrl ?? null);
  const markAsSaved = useDiscardConfirmation(form.formState.isDirty);
  const pictureUpload = usePictureUpload(setPicture);
  const saving = useSaveChannel(channel?.id);

  function setPicture(image: UploadedImage | null): void {
    form.setValue('imageId', image?.id ?? null, AS_USER_INPUT);
    setImageUrl(image?.thumbnailUrl ?? null);
  }

  function setLocation(coordinates: Coordinates | null): void {
    form.setValue('lat', coordinates?.lat ?? null, AS_USER_INPUT);
    form.setValue('lng', coordinates?.lng ?? null, AS_USER_INPUT);
  }

  async function confirmPublication(privacy: Privacy): Promise<boolean> {
    if (channel?.privacy !== 'private' || privacy === 'private') return true;
    return requestConfirmation({
      title: t('editor.publication.title'),
      message: t('editor.publication.message'),
      confirmLabel: t('editor.publication.confirm'),
    });
  }

  const submitForm = form.handleSubmit(async request => {
    if (!(await confirmPublication(request.privacy))) return;
    saving.mutate(request, {
      onError: error => showSubmitError(form, error),
      onSuccess(savedChannel) {
        markAsSaved();
        onSaved(savedChannel);
      },
    });
  });

  return (
    <FormLayout
      footer={
        <Button
          label={t(channel ? 'common:save' : 'editor.create')}
          isDisabled={pictureUpload.isPending}
          isLoading={saving.isPending}
          onPress={submitForm}
        />
      }
    >
      <ChannelPictureField
        imageUrl={imageUrl}
        tag={values.tag ?? null}
        isUploading={pictureUpload.isPending}
        uploadError={pictureUpload.error}
        onPick={pictureUpload.mutate}
        onRemove={() => setPicture(null)}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        characterLimit={NAME_MAX_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        characterLimit={DESCRIPTION_MAX_LENGTH}
        multiline
      />
      <OptionGroup
        label={t('editor.privacy')}
        value={values.privacy}
        onChange={privacy => form.setValue('privacy', privacy, AS_USER_INPUT)}
        options={[
          {
            value: 'public',
            icon: 'public',
            title: t('editor.public'),
            description: t('editor.publicDescription'),
          },
          {
            value: 'private',
            icon: 'lock',
            title: t('editor.private'),
            description: t(
              channel?.privacy === 'public'
                ? 'editor.turnPrivateDescription'
                : 'editor.privateDescription',
            ),
          },
        ]}
      />
      <TopicField
        label={t('editor.tag')}
        labels={values.tag ? [values.tag] : []}
        maxCount={1}
        hint={t('editor.tagHint')}
        error={form.formState.errors.tag?.message}
        onChange={([tag = null]) => form.setValue('tag', tag, AS_USER_INPUT)}
      />
      <LocationField
        value={getCoordinates(values)}
        description={t(
          values.privacy === 'public'
            ? 'editor.locationDescription'
            : 'editor.privateLocationDescription',
        )}
        onChange={setLocation}
      />
      {channel && (
        <Card className="py-1">
          <DeleteChannelRow channel={channel} onDeleted={markAsSaved} />
        </Card>
      )}
    </FormLayout>
  );
}
