export const schedule = {};

export const scheduleErrors = {};

export const scheduleValidation = {};
