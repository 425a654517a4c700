function buildRateHeaders(amountHeader: string): Record<string, string> {
  return {
    terminal: 'Terminal',
    terminalCity: 'Terminal city',
    station: 'Station',
    address: 'Station address',
    city: 'Station city',
    effectiveFrom: 'Applies from',
    basis: 'Basis',
    amount: amountHeader,
    adjustments: 'Add-ons and deductions',
  };
}

/**
 * The columns of each export, in order, and the same in every language. `table/headers.ts` must recognize the header
 * of every imported field.
 */
export const EXPORT_HEADERS = {
  zones: { name: 'Name', active: 'Active' },
  companies: { name: 'Name', contactEmail: 'Contact e-mail', active: 'Active' },
  trucks: { unitNumber: 'Unit number', plate: 'Plate', capacityLitres: 'Capacity (L)', active: 'Active' },
  terminals: { name: 'Name', city: 'City', zone: 'Zone', active: 'Active' },
  stations: { name: 'Name', address: 'Address', city: 'City', company: 'Company', zone: 'Zone', active: 'Active' },
  drivers: { name: 'Name', email: 'E-mail', phone: 'Phone', inviteCode: 'Invite code' },
  rates: buildRateHeaders('Driver rate ($)'),
  'customer-prices': buildRateHeaders('Customer price ($)'),
};
