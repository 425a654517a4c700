import { isAlertActive, type AlertRecord } from '@fuel-fleet/domain/alerts';
import {
  countDaysBetween,
  countMillisecondsBetween,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '@fuel-fleet/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useNow } from '../data/queries/current-time.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import type { alerts } from '../i18n/en/alerts.ts';
import { useFormatter } from '../i18n/formatter-context.ts';

const MAX_RELATIVE_AGE_MS = 12 * HOUR_MS;

interface AlertTiming {
  isActive: boolean;
  /** "12 min ago" or "Yesterday" */
  ageText: string;
  /** "Until 2:00 p.m." or "Expired Jan 5, 2:00 p.m." */
  expiryText: string;
}

function getExpiryKey(alert: AlertRecord, isActive: boolean, daysLeft: number): keyof typeof alerts.expiry {
  if (!isActive) {
    return alert.isEndedEarly ? 'endedEarly' : 'expired';
  }
  if (daysLeft <= 1) {
    return daysLeft === 0 ? 'today' : 'tomorrow';
  }
  return daysLeft < 7 ? 'weekday' : 'date';
}

export function useAlertTiming(alert: AlertRecord): AlertTiming {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { timeZone } = useReferenceData().organisation;

  function formatAge(): string {
    const ageMs = countMillisecondsBetween(alert.createdAt, now);
    if (ageMs < MINUTE_MS) {
      return t('alerts.age.now');
    }
    if (ageMs < HOUR_MS) {
      return t('alerts.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < MAX_RELATIVE_AGE_MS) {
      return t('alerts.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    }
    return formatter.formatRelativeDay(getLocalDate(alert.createdAt, timeZone));
  }

  const isActive = isAlertActive(alert, now);
  const expiryDate = getLocalDate(alert.expiresAt, timeZone);
  const daysLeft = countDaysBetween(getLocalDate(now, timeZone), expiryDate);
  const expiryText = t(`alerts.expiry.${getExpiryKey(alert, isActive, daysLeft)}`, {
    weekday: formatter.formatPattern(expiryDate, 'ccc'),
    date: formatter.formatDate(expiryDate),
    time: formatter.formatTime(alert.expiresAt),
  });
  return { isActive, ageText: formatAge(), expiryText };
}
