import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '../../../shared/format/timeFormatter';

const UPDATE_INTERVAL_MS = 60_000;

/** "Just now", "5m ago" or "3h ago" within a day, and then the weekday or the date. */
export function usePostAge(createdAt: string): string {
  const { t } = useTranslation('channels');
  const { formatListTime } = useTimeFormatter();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const minuteCount = differenceInMinutes(now, createdAt);
  const hourCount = differenceInHours(now, createdAt);
  if (minuteCount < 1) return t('post.justNow');
  if (hourCount < 1) return t('post.minutesAgo', { count: minuteCount });
  return hourCount < 24 ? t('post.hoursAgo', { count: hourCount }) : formatListTime(createdAt, now);
}
