export const approvals = {};

export const approvalsErrors = { RATE_NOT_FOUND: 'Set a rate first', LOAD_CHANGED: 'Load changed, review again' };

export const approvalsValidation = {};
