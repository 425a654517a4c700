import { addDays, MINUTE_MS, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
import { getShiftInterval, isOvernight, sortShifts, type Shift } from '@fuel-fleet/domain/shifts';
import type { UserRecord } from '@fuel-fleet/domain/users';
import createCalendar, { ICalCalendarMethod } from 'ical-generator';
import { renderEmailHtml } from '../../html/email-layout.ts';
import { buildHtml, type Html } from '../../html/html.ts';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import { FORMATTERS } from '../../i18n/formatter.ts';
import type { Email, EmailAttachment } from '../../services/mailer.ts';
import { SCHEDULE_MESSAGES } from './schedule.messages.ts';

export interface WeekSchedule {
  organisation: OrganisationRecord;
  weekStart: LocalDate;
  shifts: Shift[];
  /** By truck id. */
  unitNumbers: Map<string, string>;
}

const CELL_STYLE = 'padding:10px 12px 10px 0;border-bottom:1px solid #DFE5EA;text-align:left;vertical-align:top';

/** Replaces line breaks and control characters, so that a name cannot start a header or a line of its own. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

function formatWeek(language: Language, weekStart: LocalDate): string {
  const messages = SCHEDULE_MESSAGES[language];
  const { formatDateWithPattern } = FORMATTERS[language];
  const firstDay = formatDateWithPattern(weekStart, messages.weekStartPattern);
  const lastDay = formatDateWithPattern(addDays(weekStart, 6), messages.weekEndPattern);
  return `${firstDay} – ${lastDay}`;
}

function formatTruck(language: Language, { unitNumbers }: WeekSchedule, { truckId }: Shift): string {
  const unitNumber = truckId === null ? undefined : unitNumbers.get(truckId);
  return unitNumber === undefined ? '' : COMMON_MESSAGES[language].formatTruckName(toSingleLine(unitNumber));
}

function listShiftCells(language: Language, schedule: WeekSchedule, shift: Shift): string[] {
  const messages = SCHEDULE_MESSAGES[language];
  const { formatDateWithPattern, formatTime } = FORMATTERS[language];
  const formatHours = isOvernight(shift) ? messages.formatOvernightHours : messages.formatHours;
  return [
    formatDateWithPattern(shift.date, messages.dayPattern),
    formatHours(formatTime(shift.start), formatTime(shift.end)),
    formatTruck(language, schedule, shift),
  ];
}

/** The truck is under the hours, because three columns do not fit a phone. */
function buildShiftTable(language: Language, rows: string[][]): Html {
  const messages = SCHEDULE_MESSAGES[language];
  const titles = messages.columnTitles.map((title) => buildHtml`<th scope="col" style="${CELL_STYLE}">${title}</th>`);
  const buildRow = ([day = '', hours = '', truck = '']: string[]): Html => buildHtml`<tr>
    <td style="${CELL_STYLE};width:30%">${day}</td>
    <td style="${CELL_STYLE};padding-right:0">${hours}<br>${truck}</td>
  </tr>`;
  return buildHtml`<table style="width:100%;border-collapse:collapse;font-size:15px">
    <thead><tr>${titles}</tr></thead>
    <tbody>${rows.map(buildRow)}</tbody>
  </table>
  <p class="note" style="color:#51616E;font-size:14px">${messages.footer}</p>`;
}

function buildCalendarAttachment(
  language: Language,
  schedule: WeekSchedule,
  shifts: Shift[],
  now: Instant,
): EmailAttachment {
  const messages = SCHEDULE_MESSAGES[language];
  const { organisation, weekStart } = schedule;
  const events = shifts.map((shift) => {
    const { startsAt, endsAt } = getShiftInterval(shift, organisation.timeZone);
    return {
      // With the same UID and a higher SEQUENCE, a later file updates the event instead of duplicating it.
      id: shift.id,
      sequence: Math.floor(Date.parse(now) / MINUTE_MS),
      stamp: new Date(now),
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary: messages.formatEventTitle(toSingleLine(organisation.name)),
      description: formatTruck(language, schedule, shift) || null,
    };
  });
  const prodId = { company: 'Fuel Fleet', product: 'Schedule', language };
  return {
    filename: messages.formatFileName(weekStart),
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: createCalendar({ prodId, method: ICalCalendarMethod.PUBLISH, events }).toString(),
  };
}

/** Includes only the shifts of `driver`. A week without shifts has no table and no attachment. */
export function buildScheduleEmail(
  language: Language,
  schedule: WeekSchedule,
  driver: UserRecord,
  now: Instant,
): Email {
  const messages = SCHEDULE_MESSAGES[language];
  const shifts = sortShifts(schedule.shifts.filter((shift) => shift.driverId === driver.id));
  const hasShifts = shifts.length > 0;
  const organisationName = toSingleLine(schedule.organisation.name);
  const week = formatWeek(language, schedule.weekStart);
  const title = messages.formatTitle(week);
  const greeting = messages.formatGreeting(toSingleLine(driver.fullName));
  const summary = messages.formatSummary(organisationName, shifts.length);
  const rows = shifts.map((shift) => listShiftCells(language, schedule, shift));
  const textTable = rows.map((cells) => cells.filter(Boolean).join(' · ')).join('\n');
  return {
    to: driver.email,
    subject: messages.formatSubject(organisationName, week),
    text: [title, greeting, summary, ...(hasShifts ? [textTable, messages.footer] : [])].join('\n\n'),
    html: renderEmailHtml(
      language,
      title,
      buildHtml`<p>${greeting}</p><p>${summary}</p>${hasShifts ? buildShiftTable(language, rows) : ''}`,
    ),
    attachments: hasShifts ? [buildCalendarAttachment(language, schedule, shifts, now)] : [],
  };
}
