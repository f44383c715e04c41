import type { Route } from '@react-navigation/native';
import { APP_SCHEME } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../src/shared/components/Text';
import { Mark } from '../../src/shared/illustrations/Wordmark';

const SHARED_ROUTE_NAMES = ['Invite', 'SharedProfile'];

/** Offers the phone app for a shared link. Only a route that a URL opened has a `path`. */
export function AppLinkBar({ route }: { route: Route<string> }): ReactElement | null {
  const { t } = useTranslation('web');
  if (!route.path || !SHARED_ROUTE_NAMES.includes(route.name)) return null;
  return (
    <div className="flex items-center gap-2.5 bg-raised px-5 pb-[max(4px,env(safe-area-inset-bottom))] pt-1">
      <Mark size={22} />
      <Text variant="meta" tone="muted" className="flex-1">
        {t('appLink.prompt')}
      </Text>
      <a
        href={`${APP_SCHEME}:/${route.path}`}
        className="flex min-h-11 items-center rounded-md font-strong text-body text-primary hover:underline"
      >
        {t('appLink.open')}
      </a>
    </div>
  );
}
