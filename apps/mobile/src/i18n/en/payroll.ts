export const payroll = {};

export const payrollErrors = {};

export const payrollValidation = {};
