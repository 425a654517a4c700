import { z } from 'zod';

export const importKindSchema = z.enum([
  'companies',
  'zones',
  'terminals',
  'stations',
  'trucks',
  'drivers',
  'rates',
  'customer-prices',
]);
export type ImportKind = z.infer<typeof importKindSchema>;
