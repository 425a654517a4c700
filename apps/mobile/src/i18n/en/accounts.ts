export const accounts = {};

export const accountsErrors = {
  INVALID_CREDENTIALS: 'That e-mail and password don’t match.',
  EMAIL_IN_USE: 'This e-mail address already has an account.',
  INVITE_INVALID: 'That invite code is wrong, used or expired.',
};

export const accountsValidation = {};
