export const chat = {};

export const chatErrors = {};

export const chatValidation = {};
