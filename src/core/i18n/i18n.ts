import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from '../../features/auth/locales/en.json';
import capture from '../../features/capture/locales/en.json';
import channels from '../../features/channels/locales/en.json';
import chats from '../../features/chats/locales/en.json';
import discover from '../../features/discover/locales/en.json';
import dmRequests from '../../features/dm-requests/locales/en.json';
import invites from '../../features/invites/locales/en.json';
import location from '../../features/location/locales/en.json';
import messages from '../../features/messages/locales/en.json';
import moderation from '../../features/moderation/locales/en.json';
import notifications from '../../features/notifications/locales/en.json';
import profile from '../../features/profile/locales/en.json';
import selfie from '../../features/selfie/locales/en.json';
import topics from '../../features/topics/locales/en.json';
import { formatCount } from '../../shared/format/formatCount';
import common from '../../shared/locales/common.en.json';
import errors from '../../shared/locales/errors.en.json';

/** One namespace per feature. */
const englishResources = {
  common,
  errors,
  auth,
  capture,
  channels,
  chats,
  discover,
  dmRequests,
  invites,
  location,
  messages,
  moderation,
  notifications,
  profile,
  selfie,
  topics,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React renders the result as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
i18next.services.formatter?.add('compact', formatCount);
