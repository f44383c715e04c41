import type { ChatType, Privacy, Role } from '@samesky/contract';

import type { IconName } from '../../../shared/components/Icon';

export const PRIVACY_ICONS: Record<Privacy, IconName> = { public: 'public', private: 'lock' };

export const CHAT_TYPE_ICONS: Record<ChatType, IconName> = { regular: 'forum', interview: 'mic' };

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield',
  publisher: 'edit',
  subscriber: 'visibility',
};
