export const schedule = {};

export const scheduleErrors = {
  SCHEDULE_DRIVER_INACTIVE: 'That driver is no longer in the fleet.',
  SCHEDULE_REQUEST_DECIDED: 'This request has already been decided.',
  SCHEDULE_REQUEST_CHANGED: 'The driver has changed this request. Check it again.',
};

export const scheduleValidation = {
  TIME_INVALID: 'Choose a valid time.',
  SHIFT_END_EQUALS_START: 'A shift can’t end when it starts.',
  REQUEST_DATE_IN_PAST: 'Choose today or a later day.',
};
