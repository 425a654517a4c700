import { defineMessages } from '@fuel-fleet/domain/messages';

/** Text that several modules print. `timePattern` is a Luxon format string. */
export const COMMON_MESSAGES = defineMessages({
  en: {
    firstDayOfMonth: '1',
    timePattern: 'h:mm a',
    taxNames: { hst: 'HST', gst: 'GST', qst: 'QST', pst: 'PST', gst_qst: 'GST + QST' },
    formatLabelledValue: (label: string, value: string) => `${label}: ${value}`,
    formatRouteName: (terminalName: string, stationName: string) => `${terminalName} to ${stationName}`,
    formatTruckName: (unitNumber: string) => `Unit ${unitNumber}`,
  },
  fr: {
    firstDayOfMonth: '1er',
    timePattern: "H\u00a0'h'\u00a0mm",
    taxNames: { hst: 'TVH', gst: 'TPS', qst: 'TVQ', pst: 'TVP', gst_qst: 'TPS + TVQ' },
    formatLabelledValue: (label, value) => `${label}\u00a0: ${value}`,
    formatRouteName: (terminalName, stationName) => `${terminalName} vers ${stationName}`,
    formatTruckName: (unitNumber) => `Unité ${unitNumber}`,
  },
});
