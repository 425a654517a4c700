export const privacy = {};

export const privacyErrors = {};

export const privacyValidation = {};
