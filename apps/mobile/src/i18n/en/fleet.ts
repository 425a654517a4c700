export const fleet = {};

export const fleetErrors = {
  RECORD_IN_USE: 'This is in use, so it can only be archived.',
  LAST_BROKER: 'A fleet needs at least one broker. Invite another first.',
  INVITE_USED: 'Someone has already joined with this invite.',
  MEMBER_EMAIL_TAKEN: 'Their e-mail address now belongs to another account, so this one can’t be reactivated.',
};

export const fleetValidation = {
  HST_NUMBER_FORMAT: 'Enter 9 digits, RT and 4 digits, like 123456782 RT0001.',
  HST_NUMBER_CHECKSUM: 'That isn’t a valid business number. Check the first 9 digits.',
  TAX_RATE_INVALID: 'Enter a percentage below 100, like 13.',
};
