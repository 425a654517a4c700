/** The `…Pattern` entries are Luxon format strings. */
export const SCHEDULE_MESSAGES = {
  locale: 'en-CA',
  dayPattern: 'cccc, LLL d',
  weekStartPattern: 'LLL d',
  weekEndPattern: 'LLL d, yyyy',
  timePattern: 'h:mm a',
  columnTitles: ['Day', 'Hours', 'Truck'],
  footer: 'Open the attached file to add these shifts to your calendar. To ask for a change, use Schedule in the app.',
  formatSubject: (organisationName: string, week: string): string => `Your ${organisationName} schedule, ${week}`,
  formatTitle: (week: string): string => `Your schedule, ${week}`,
  formatGreeting: (driverName: string): string => `Hi ${driverName},`,
  formatSummary(organisationName: string, shiftCount: number): string {
    const shifts = shiftCount === 1 ? '1 shift' : `${shiftCount || 'no'} shifts`;
    return `You have ${shifts} with ${organisationName} that week.`;
  },
  formatHours: (start: string, end: string): string => `${start} – ${end}`,
  formatOvernightHours: (start: string, end: string): string => `${start} – ${end} (next day)`,
  formatTruck: (unitNumber: string): string => `Unit ${unitNumber}`,
  formatEventTitle: (organisationName: string): string => `Shift at ${organisationName}`,
};
