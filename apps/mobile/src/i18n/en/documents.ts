export const documents = {};

export const documentsErrors = {};

export const documentsValidation = {};
