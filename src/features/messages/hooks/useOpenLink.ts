import { useAdapters } from '../../../platform/AdaptersContext';
import { showErrorToast } from '../../../shared/components/Toast';

export function useOpenLink(): (url: string) => void {
  const { links } = useAdapters();
  return url => void links.openUrl(url).catch(showErrorToast);
}
