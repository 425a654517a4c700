export const PDF_MESSAGES = {
  creator: 'Fuel Fleet',
  formatPageNumber: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
};
