export const billing = {};

export const billingErrors = {};

export const billingValidation = {};
