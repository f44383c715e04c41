import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../platform/AdaptersContext';
import { usePublicUrl } from '../api/useServerInfo';
import { showErrorToast, showToast } from '../components/Toast';

interface LinkSharing {
  url: string;
  copyLink(): void;
  shareLink(): void;
}

/** `path` comes from `linkPaths`. */
export function useLinkSharing(path: string, title: string): LinkSharing {
  const { clipboard, sharing } = useAdapters();
  const { t } = useTranslation();
  const url = usePublicUrl(path);

  return {
    url,
    copyLink() {
      clipboard.copyText(url).then(() => showToast(t('linkCopied')), showErrorToast);
    },
    shareLink() {
      sharing.shareLink({ url, title }).then(outcome => {
        if (outcome === 'copied') showToast(t('linkCopied'));
      }, showErrorToast);
    },
  };
}
