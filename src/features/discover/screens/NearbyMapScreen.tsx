import { DISCOVER_RADIUS_KM, type Coordinates, type DiscoverChat } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useBottomInset } from '../../../shared/navigation/insets';
import { ChatSection } from '../components/ChatSection';
import { LocationButton } from '../components/LocationButton';
import { NoChatsCard } from '../components/NoChatsCard';
import { SectionScrollView } from '../components/SectionScrollView';
import { useOverview } from '../hooks/useOverview';
import { ChatMap } from '../map/ChatMap';

interface NearbyChatsProps {
  position: Coordinates;
  chats: DiscoverChat[];
  refetch(): Promise<unknown>;
}

function NearbyChats({ position, chats, refetch }: NearbyChatsProps): ReactElement {
  const { t } = useTranslation('discover');
  const bottomInset = useBottomInset();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedChats = chats.filter(chat => selectedIds.includes(chat.id));

  return (
    <>
      <Card className="mx-5 mb-1 h-[45%]">
        <ChatMap
          center={position}
          chats={chats}
          selectedChats={selectedChats}
          onSelect={markerChats => setSelectedIds(markerChats.map(chat => chat.id))}
        />
      </Card>
      <SectionScrollView key={selectedIds[0]} bottomInset={bottomInset} refetch={refetch}>
        {selectedChats.length > 0 ? (
          <ChatSection
            title={t('map.selectedCount', { count: selectedChats.length })}
            chats={selectedChats}
            action={
              <Button
                label={t('map.showAll')}
                variant="plain"
                size="small"
                className="-mr-4"
                onPress={() => setSelectedIds([])}
              />
            }
          />
        ) : (
          <ChatSection
            title={t('sections.popularNearby')}
            chats={chats}
            emptyContent={<NoChatsCard position={position} />}
          />
        )}
      </SectionScrollView>
    </>
  );
}

export function NearbyMapScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const overview = useOverview();

  return (
    <Screen>
      <ScreenHeader
        title={t('map.title')}
        subtitle={t('map.subtitle', { radiusKm: DISCOVER_RADIUS_KM })}
      />
      <QueryView query={overview}>
        {({ position, chats }) =>
          position ? (
            <NearbyChats position={position} chats={chats} refetch={overview.refetch} />
          ) : (
            <EmptyState
              icon="near-me"
              title={t('locationPrompt.title')}
              message={t('locationPrompt.message')}
            >
              <LocationButton size="medium" />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
