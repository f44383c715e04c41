import type { ReportTarget } from '@samesky/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';
import { useReportSubmission } from '../hooks/useReportSubmission';

const REASONS = [
  { reason: 'spam', icon: 'report' },
  { reason: 'harassment', icon: 'mood-bad' },
  { reason: 'sexual', icon: 'no-adult-content' },
  { reason: 'violence', icon: 'warning' },
  { reason: 'childSafety', icon: 'child-care' },
  { reason: 'other', icon: 'more-horiz' },
] as const;

interface ReportSheetProps {
  target: ReportTarget;
  onReported?(): void;
}

const useReportSheetStore = create<{ sheetProps: ReportSheetProps | null }>(() => ({
  sheetProps: null,
}));

/** Asks for a reason, sends the report and confirms with a toast. */
export function openReportSheet(target: ReportTarget, onReported?: () => void): void {
  useReportSheetStore.setState({ sheetProps: { target, onReported } });
}

function closeReportSheet(): void {
  useReportSheetStore.setState({ sheetProps: null });
}

function getTargetKind(target: ReportTarget): 'message' | 'post' | 'user' | 'chat' | 'channel' {
  if ('messageId' in target) return 'message';
  if ('postId' in target) return 'post';
  if ('targetUserId' in target) return 'user';
  return 'chatId' in target ? 'chat' : 'channel';
}

function ReportSheet({ target, onReported }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const submission = useReportSubmission(target, onReported);
  const pendingReason = submission.isPending ? submission.variables : null;

  function submitReport(reason: string): void {
    if (!submission.isPending) submission.mutate(reason, { onSuccess: closeReportSheet });
  }

  return (
    <Sheet title={t(`report.titles.${getTargetKind(target)}`)} onClose={closeReportSheet}>
      <Text tone="muted" className="px-4 pb-3">
        {t('report.message')}
      </Text>
      {REASONS.map(({ reason, icon }) => (
        <ActionRow
          key={reason}
          icon={icon}
          title={t(`report.reasons.${reason}`)}
          trailing={
            reason === pendingReason && (
              <ActivityIndicator aria-label={t('report.sending')} color={colors.primary} />
            )
          }
          onPress={() => submitReport(reason)}
        />
      ))}
    </Sheet>
  );
}

export function ReportSheetHost(): ReactElement | null {
  const sheetProps = useReportSheetStore(state => state.sheetProps);
  useEffect(() => closeReportSheet, []);
  return sheetProps && <ReportSheet {...sheetProps} />;
}
