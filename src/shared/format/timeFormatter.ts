import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

import type { DeviceAdapter } from '../../platform/adapters';
import { useAdapters } from '../../platform/AdaptersContext';

/** Each function takes an ISO timestamp and formats it in the device's locale and time zone. */
export interface TimeFormatter {
  /** "18:41" */
  formatTime(timestamp: string): string;
  /** "8 Jan", or "8 Jan 2025" in another year. */
  formatDate(timestamp: string, now?: Date): string;
  /** "Today", "Yesterday", or the date. */
  formatDay(timestamp: string, now?: Date): string;
  /** The time today, the weekday within a week, otherwise the date. */
  formatListTime(timestamp: string, now?: Date): string;
}

export function createTimeFormatter({
  locale,
  uses24HourClock,
}: Pick<DeviceAdapter, 'locale' | 'uses24HourClock'>): TimeFormatter {
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatTime(timestamp: string): string {
    return timeFormat.format(new Date(timestamp));
  }

  function formatDate(timestamp: string, now = new Date()): string {
    return (isSameYear(timestamp, now) ? dateFormat : fullDateFormat).format(new Date(timestamp));
  }

  function formatDay(timestamp: string, now = new Date()): string {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount === 0) return t('today');
    return dayCount === 1 ? t('yesterday') : formatDate(timestamp, now);
  }

  function formatListTime(timestamp: string, now = new Date()): string {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount <= 0) return formatTime(timestamp);
    return dayCount < 7 ? weekdayFormat.format(new Date(timestamp)) : formatDate(timestamp, now);
  }

  return { formatTime, formatDate, formatDay, formatListTime };
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, so all list rows share one formatter.
const formattersByDevice = new WeakMap<DeviceAdapter, TimeFormatter>();

export function useTimeFormatter(): TimeFormatter {
  const { device } = useAdapters();
  const formatter = formattersByDevice.get(device) ?? createTimeFormatter(device);
  formattersByDevice.set(device, formatter);
  return formatter;
}
