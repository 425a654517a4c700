export const alerts = {};

export const alertsErrors = {
  ALERT_ENDED: 'This alert has ended, so it can’t be changed. Post it again instead.',
};

export const alertsValidation = {
  ALERT_EXPIRY_IN_PAST: 'Choose a time that hasn’t passed.',
};
