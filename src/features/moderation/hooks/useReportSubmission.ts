import type { ReportTarget } from '@samesky/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { sendReport } from '../services/moderationService';

/** The mutation takes the reason. `onReported` runs even if the caller has unmounted. */
export function useReportSubmission(
  target: ReportTarget,
  onReported?: () => void,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('moderation');
  const http = useHttp();
  return useMutation({
    mutationFn: reason => sendReport(http, { ...target, reason }),
    onSuccess() {
      showToast(t('report.sent'));
      onReported?.();
    },
  });
}
