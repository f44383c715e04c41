import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/components/Card';
import { QueryView } from '../../../shared/components/QueryView';
import { RowText } from '../../../shared/components/RowText';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { useOverview } from '../hooks/useOverview';
import { ChannelCarousel } from './ChannelCarousel';
import { ChatSection } from './ChatSection';
import { LocationButton } from './LocationButton';
import { NoChatsCard } from './NoChatsCard';
import { SectionScrollView } from './SectionScrollView';

/** The other chats follow the channels, so that the channels are visible without scrolling. */
const LEADING_CHAT_COUNT = 3;

export function OverviewSections(): ReactElement {
  const { t } = useTranslation('discover');
  const overview = useOverview();
  const bottomInset = useTabBarClearance();

  return (
    <SectionScrollView bottomInset={bottomInset} refetch={overview.refetch}>
      <QueryView query={overview}>
        {({ position, chats, channels, popularChats }) => (
          <>
            {!position && (
              <Card className="mx-5 flex-row items-center gap-3 py-3 pl-4 pr-3.5">
                <RowText
                  title={t('locationPrompt.title')}
                  description={t('locationPrompt.message')}
                />
                <LocationButton size="small" />
              </Card>
            )}
            <ChatSection
              title={t(position ? 'sections.popularNearby' : 'sections.popular')}
              chats={chats.slice(0, LEADING_CHAT_COUNT)}
              emptyContent={<NoChatsCard position={position} />}
            />
            <ChannelCarousel channels={channels} />
            <ChatSection
              title={t(position ? 'sections.moreNearby' : 'sections.morePopular')}
              chats={chats.slice(LEADING_CHAT_COUNT)}
            />
            <ChatSection title={t('sections.popular')} chats={popularChats} />
          </>
        )}
      </QueryView>
    </SectionScrollView>
  );
}
