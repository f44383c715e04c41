import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChannelForm } from '../components/ChannelForm';
import { OwnedChannelView } from '../components/OwnedChannelView';

export function ChannelEditorScreen({
  navigation,
  route,
}: ScreenProps<'ChannelEditor'>): ReactElement {
  const { t } = useTranslation('channels');
  const channelId = route.params?.channelId;

  return (
    <Screen>
      <ScreenHeader title={t(channelId ? 'editor.editTitle' : 'editor.createTitle')} />
      {channelId ? (
        <OwnedChannelView channelId={channelId}>
          {channel => <ChannelForm channel={channel} onSaved={() => navigation.goBack()} />}
        </OwnedChannelView>
      ) : (
        <ChannelForm onSaved={({ id }) => navigation.replace('Channel', { channelId: id })} />
      )}
    </Screen>
  );
}
