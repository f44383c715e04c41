import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChannelBackdrop } from '../components/ChannelBackdrop';
import { ChannelDetails } from '../components/ChannelDetails';
import { useChannel } from '../hooks/useChannel';
import { useChannelSubscription } from '../hooks/useChannelSubscription';

export function ChannelSettingsScreen({ route }: ScreenProps<'ChannelSettings'>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation('channels');
  const channelQuery = useChannel(channelId);
  useChannelSubscription(channelId);

  return (
    <Screen backdrop={<ChannelBackdrop />}>
      <ScreenHeader title={t('settings.title')} />
      <QueryView query={channelQuery}>{channel => <ChannelDetails channel={channel} />}</QueryView>
    </Screen>
  );
}
