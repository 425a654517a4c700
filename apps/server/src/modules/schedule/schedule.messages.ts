import { defineMessages } from '@fuel-fleet/domain/messages';

/** The `…Pattern` entries are Luxon format strings. */
export const SCHEDULE_MESSAGES = defineMessages({
  en: {
    dayPattern: 'cccc, LLL d',
    weekStartPattern: 'LLL d',
    weekEndPattern: 'LLL d, yyyy',
    columnTitles: ['Day', 'Shift'],
    footer:
      'Open the attached file to add these shifts to your calendar. To ask for a change, use Schedule in the app.',
    formatSubject: (organisationName: string, week: string): string => `Your ${organisationName} schedule, ${week}`,
    formatTitle: (week: string): string => `Your schedule, ${week}`,
    formatGreeting: (driverName: string): string => `Hi ${driverName},`,
    formatSummary(organisationName: string, shiftCount: number): string {
      const shifts = shiftCount === 1 ? '1 shift' : `${shiftCount || 'no'} shifts`;
      return `You have ${shifts} with ${organisationName} that week.`;
    },
    formatHours: (start: string, end: string): string => `${start} – ${end}`,
    formatOvernightHours: (start: string, end: string): string => `${start} – ${end} (next day)`,
    formatFileName: (weekStart: string): string => `schedule-${weekStart}.ics`,
    formatEventTitle: (organisationName: string): string => `Shift at ${organisationName}`,
  },
  fr: {
    dayPattern: 'cccc d LLL',
    weekStartPattern: 'd LLL',
    weekEndPattern: 'd LLL yyyy',
    columnTitles: ['Jour', 'Quart'],
    footer:
      'Ouvrez le fichier joint pour ajouter ces quarts à votre calendrier. Pour demander un changement, allez à Horaire dans l’application.',
    formatSubject: (organisationName, week) => `Votre horaire chez ${organisationName}, ${week}`,
    formatTitle: (week) => `Votre horaire, ${week}`,
    formatGreeting: (driverName) => `Bonjour ${driverName},`,
    formatSummary(organisationName, shiftCount) {
      if (shiftCount === 0) {
        return `Vous n’avez aucun quart chez ${organisationName} cette semaine-là.`;
      }
      const shifts = shiftCount === 1 ? '1 quart' : `${shiftCount} quarts`;
      return `Vous avez ${shifts} chez ${organisationName} cette semaine-là.`;
    },
    formatHours: (start, end) => `${start} – ${end}`,
    formatOvernightHours: (start, end) => `${start} – ${end} (le lendemain)`,
    formatFileName: (weekStart) => `horaire-${weekStart}.ics`,
    formatEventTitle: (organisationName) => `Quart chez ${organisationName}`,
  },
});
