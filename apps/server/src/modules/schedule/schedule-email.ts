import { addDays, MINUTE_MS, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
import { getShiftInterval, isOvernight, sortShifts, type Shift } from '@fuel-fleet/domain/shifts';
import type { UserRecord } from '@fuel-fleet/domain/users';
import createCalendar, { ICalCalendarMethod } from 'ical-generator';
import { DateTime } from 'luxon';
import { renderEmailHtml } from '../../html/email-layout.ts';
import { buildHtml, type Html } from '../../html/html.ts';
import type { Email, EmailAttachment } from '../../services/mailer.ts';
import { SCHEDULE_MESSAGES as MESSAGES } from './schedule.messages.ts';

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

/** The values are already wall-clock ones, so they are read and written in UTC, which has no daylight saving time. */
function formatPattern(isoText: string, pattern: string): string {
  return DateTime.fromISO(isoText, { zone: 'utc', locale: MESSAGES.locale }).toFormat(pattern);
}

function formatWeek(weekStart: LocalDate): string {
  const weekEnd = addDays(weekStart, 6);
  return `${formatPattern(weekStart, MESSAGES.weekStartPattern)} – ${formatPattern(weekEnd, MESSAGES.weekEndPattern)}`;
}

function formatTruck({ unitNumbers }: WeekSchedule, { truckId }: Shift): string {
  const unitNumber = truckId === null ? undefined : unitNumbers.get(truckId);
  return unitNumber === undefined ? '' : MESSAGES.formatTruck(toSingleLine(unitNumber));
}

function listShiftCells(schedule: WeekSchedule, shift: Shift): string[] {
  const formatHours = isOvernight(shift) ? MESSAGES.formatOvernightHours : MESSAGES.formatHours;
  return [
    formatPattern(shift.date, MESSAGES.dayPattern),
    formatHours(formatPattern(shift.start, MESSAGES.timePattern), formatPattern(shift.end, MESSAGES.timePattern)),
    formatTruck(schedule, shift),
  ];
}

function buildShiftTable(rows: string[][]): Html {
  const titles = MESSAGES.columnTitles.map((title) => buildHtml`<th scope="col" style="${CELL_STYLE}">${title}</th>`);
  const buildCell = (text: string): Html => buildHtml`<td style="${CELL_STYLE}">${text}</td>`;
  return buildHtml`<table style="width:100%;border-collapse:collapse;font-size:15px">
    <thead><tr>${titles}</tr></thead>
    <tbody>${rows.map((cells) => buildHtml`<tr>${cells.map(buildCell)}</tr>`)}</tbody>
  </table>
  <p style="color:#51616E;font-size:14px">${MESSAGES.footer}</p>`;
}

function buildCalendarAttachment(schedule: WeekSchedule, shifts: Shift[], now: Instant): EmailAttachment {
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
      summary: MESSAGES.formatEventTitle(toSingleLine(organisation.name)),
      description: formatTruck(schedule, shift) || null,
    };
  });
  const prodId = { company: 'Fuel Fleet', product: 'Schedule' };
  return {
    filename: `schedule-${weekStart}.ics`,
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: createCalendar({ prodId, method: ICalCalendarMethod.PUBLISH, events }).toString(),
  };
}

/** Includes only the shifts of `driver`. A week without shifts has no table and no attachment. */
export function buildScheduleEmail(schedule: WeekSchedule, driver: UserRecord, now: Instant): Email {
  const shifts = sortShifts(schedule.shifts.filter((shift) => shift.driverId === driver.id));
  const hasShifts = shifts.length > 0;
  const organisationName = toSingleLine(schedule.organisation.name);
  const week = formatWeek(schedule.weekStart);
  const title = MESSAGES.formatTitle(week);
  const greeting = MESSAGES.formatGreeting(toSingleLine(driver.fullName));
  const summary = MESSAGES.formatSummary(organisationName, shifts.length);
  const rows = shifts.map((shift) => listShiftCells(schedule, shift));
  const textTable = rows.map((cells) => cells.filter(Boolean).join(' · ')).join('\n');
  return {
    to: driver.email,
    subject: MESSAGES.formatSubject(organisationName, week),
    text: [title, greeting, summary, ...(hasShifts ? [textTable, MESSAGES.footer] : [])].join('\n\n'),
    html: renderEmailHtml(
      title,
      buildHtml`<p>${greeting}</p><p>${summary}</p>${hasShifts ? buildShiftTable(rows) : ''}`,
    ),
    attachments: hasShifts ? [buildCalendarAttachment(schedule, shifts, now)] : [],
  };
}
