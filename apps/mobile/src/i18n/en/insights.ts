export const insights = {};

export const insightsErrors = {};

export const insightsValidation = {};
