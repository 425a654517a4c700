export const fleet = {};

export const fleetErrors = { RECORD_IN_USE: 'This is in use, so it can only be archived.' };

export const fleetValidation = {};
