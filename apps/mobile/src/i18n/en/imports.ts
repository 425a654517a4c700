export const imports = {};

export const importsErrors = {};

export const importsValidation = {};
