export const LOAD_PAY_CASES = [
  {
    name: 'per-litre rate with an add-on',
    input: {
      basis: 'per_litre',
      amount: '0.05',
      litres: 30000,
      adjustments: [{ label: 'Add-on', amount: '10.00', kind: 'addon' }],
    },
    expected: { payAmount: '1510.00' },
  },
  {
    name: 'per_load ignores litres; mixed adjustments',
    input: {
      basis: 'per_load',
      amount: '325.00',
      litres: 48213,
      adjustments: [
        { label: 'Night', amount: '35.50', kind: 'addon' },
        { label: 'Toll', amount: '12.25', kind: 'addon' },
        { label: 'Card fee', amount: '7.10', kind: 'deduction' },
      ],
    },
    expected: { payAmount: '365.65' },
  },
  {
    name: '6-decimal rate with fractional litres',
    input: { basis: 'per_litre', amount: '0.012345', litres: 41234.7, adjustments: [] },
    expected: { payAmount: '509.04' },
  },
  {
    name: 'tie rounds away from zero, not to even',
    input: { basis: 'per_litre', amount: '0.0125', litres: 30010, adjustments: [] },
    expected: { payAmount: '375.13' },
  },
  {
    name: 'negative tie rounds away from zero',
    input: {
      basis: 'per_litre',
      amount: '0.0125',
      litres: 1010,
      adjustments: [{ label: 'Card fee', amount: '25.00', kind: 'deduction' }],
    },
    expected: { payAmount: '-12.38' },
  },
  {
    name: 'negative zero is normalized',
    input: {
      basis: 'per_litre',
      amount: '0.009996',
      litres: 1000,
      adjustments: [{ label: 'Card fee', amount: '10.00', kind: 'deduction' }],
    },
    expected: { payAmount: '0.00' },
  },
  {
    name: 'zero rate is a valid rate',
    input: { basis: 'per_load', amount: '0', litres: 30000, adjustments: [] },
    expected: { payAmount: '0.00' },
  },
  {
    name: 'float error: 0.0115 x 44570 litres',
    input: { basis: 'per_litre', amount: '0.0115', litres: 44570, adjustments: [] },
    expected: { payAmount: '512.56' },
  },
  {
    name: 'float error: 0.009875 x 30680 litres',
    input: { basis: 'per_litre', amount: '0.009875', litres: 30680, adjustments: [] },
    expected: { payAmount: '302.97' },
  },
  {
    name: 'float error: 0.0215 x 30010 litres',
    input: { basis: 'per_litre', amount: '0.0215', litres: 30010, adjustments: [] },
    expected: { payAmount: '645.22' },
  },
];

export const WEEKLY_PAY_CASES = [
  {
    name: 'registered driver at rate 0.13',
    input: { approvedAmounts: ['1000.00'], bonuses: [], deductions: [], hstRate: '0.13', hstRegistered: true },
    expected: { subtotal: '1000.00', hst: '130.00', total: '1130.00' },
  },
  {
    name: 'not registered: no HST',
    input: {
      approvedAmounts: ['1510.00', '365.65'],
      bonuses: ['100.00'],
      deductions: ['45.50'],
      hstRate: '0.13',
      hstRegistered: false,
    },
    expected: { subtotal: '1930.15', hst: '0.00', total: '1930.15' },
  },
  {
    name: 'rate 0.14 applies after bonuses and deductions',
    input: {
      approvedAmounts: ['1510.00', '365.65', '509.04'],
      bonuses: ['100.00', '25.00'],
      deductions: ['45.50'],
      hstRate: '0.14',
      hstRegistered: true,
    },
    expected: { subtotal: '2464.19', hst: '344.99', total: '2809.18' },
  },
  {
    name: 'rate 0.05: HST rounded on subtotal, not per load',
    input: {
      approvedAmounts: ['300.10', '300.10', '300.10'],
      bonuses: [],
      deductions: [],
      hstRate: '0.05',
      hstRegistered: true,
    },
    expected: { subtotal: '900.30', hst: '45.02', total: '945.32' },
  },
  {
    name: 'rate 0.13: tie rounds away from zero, not to even',
    input: { approvedAmounts: ['1000.50'], bonuses: [], deductions: [], hstRate: '0.13', hstRegistered: true },
    expected: { subtotal: '1000.50', hst: '130.07', total: '1130.57' },
  },
  {
    name: 'rate 0.14975 as one combined rate',
    input: {
      approvedAmounts: ['1510.00', '842.37'],
      bonuses: ['50.00'],
      deductions: ['19.99'],
      hstRate: '0.14975',
      hstRegistered: true,
    },
    expected: { subtotal: '2382.38', hst: '356.76', total: '2739.14' },
  },
  {
    name: 'empty week',
    input: { approvedAmounts: [], bonuses: [], deductions: [], hstRate: '0.13', hstRegistered: true },
    expected: { subtotal: '0.00', hst: '0.00', total: '0.00' },
  },
  {
    name: 'negative subtotal: HST tie rounds away from zero',
    input: { approvedAmounts: ['200.00'], bonuses: [], deductions: ['300.50'], hstRate: '0.13', hstRegistered: true },
    expected: { subtotal: '-100.50', hst: '-13.07', total: '-113.57' },
  },
  {
    name: 'negative subtotal, not registered',
    input: { approvedAmounts: [], bonuses: ['50.00'], deductions: ['300.00'], hstRate: '0.13', hstRegistered: false },
    expected: { subtotal: '-250.00', hst: '0.00', total: '-250.00' },
  },
  {
    name: 'negative subtotal: negative zero HST is normalized',
    input: { approvedAmounts: ['100.00'], bonuses: [], deductions: ['100.03'], hstRate: '0.13', hstRegistered: true },
    expected: { subtotal: '-0.03', hst: '0.00', total: '-0.03' },
  },
  {
    name: 'float error: 1000.10 x 0.15',
    input: { approvedAmounts: ['1000.10'], bonuses: [], deductions: [], hstRate: '0.15', hstRegistered: true },
    expected: { subtotal: '1000.10', hst: '150.02', total: '1150.12' },
  },
  {
    name: 'float error: 1060.00 x 0.14975',
    input: { approvedAmounts: ['1060.00'], bonuses: [], deductions: [], hstRate: '0.14975', hstRegistered: true },
    expected: { subtotal: '1060.00', hst: '158.74', total: '1218.74' },
  },
];
