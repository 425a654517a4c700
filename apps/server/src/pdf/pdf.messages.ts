import { defineMessages } from '@fuel-fleet/domain/messages';

export const PDF_MESSAGES = defineMessages({
  en: {
    formatPageNumber: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
    formatReplacementNotice: (symbol: string): string =>
      `${symbol} replaces a character that this PDF cannot print. The app shows the full text.`,
  },
  fr: {
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} sur ${pageCount}`,
    formatReplacementNotice: (symbol) =>
      `${symbol} remplace un caractère que ce PDF ne peut pas imprimer. L’application affiche le texte complet.`,
  },
});
