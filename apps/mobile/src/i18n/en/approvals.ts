export const approvals = {};

export const approvalsErrors = {
  RATE_NOT_FOUND: 'Set a rate first',
  LOAD_CHANGED: 'Load changed, review again',
  LOAD_FLAGGED: 'This load needs a check first',
  LOAD_ALREADY_ENTERED: 'This load was already saved with its earlier details. Find it in Load approvals.',
  ACCESSORIALS_UNPRICED: 'Price or decline each extra first',
};

export const approvalsValidation = {};
