import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useServerInfo } from '../../../shared/api/useServerInfo';
import { ActionRow } from '../../../shared/components/ActionRow';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useBottomInset } from '../../../shared/navigation/insets';

interface PolicySection {
  icon: IconName;
  title: string;
  text: string;
}

interface PolicyPageProps {
  title: string;
  introduction: string;
  sections: PolicySection[];
}

function SupportCard({ supportEmail }: { supportEmail: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const { clipboard, links } = useAdapters();

  function copyAddress(): void {
    clipboard.copyText(supportEmail).then(() => showToast(t('support.copied')), showErrorToast);
  }

  return (
    <Card className="p-1">
      <ActionRow
        icon="mail"
        title={t('support.title')}
        description={supportEmail}
        opensScreen
        // Opening the link fails on a device without a mail app.
        onPress={() => links.openUrl(`mailto:${supportEmail}`).catch(copyAddress)}
      />
    </Card>
  );
}

export function PolicyPage({ title, introduction, sections }: PolicyPageProps): ReactElement {
  const serverInfo = useServerInfo();
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView>
        <View className="gap-6 px-5 pt-1" style={{ paddingBottom: bottomInset }}>
          <Text>{introduction}</Text>
          {sections.map(section => (
            <View key={section.title} className="flex-row gap-3.5">
              <View className="h-11 w-11 items-center justify-center rounded-cover bg-primarySurface">
                <Icon name={section.icon} size={22} tone="primary" />
              </View>
              <View className="flex-1 gap-0.5">
                <Text role="heading" variant="row">
                  {section.title}
                </Text>
                <Text tone="muted">{section.text}</Text>
              </View>
            </View>
          ))}
          {serverInfo && <SupportCard supportEmail={serverInfo.supportEmail} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
