import { defineMessages } from '@fuel-fleet/domain/messages';

export const PDF_MESSAGES = defineMessages({
  en: {
    formatPageNumber: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
  },
  fr: {
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} sur ${pageCount}`,
  },
});
