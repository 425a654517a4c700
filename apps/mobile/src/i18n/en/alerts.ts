export const alerts = {};

export const alertsErrors = {};

export const alertsValidation = {};
