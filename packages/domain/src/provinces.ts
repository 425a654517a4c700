import { z } from 'zod';
import type { Decimal } from './money.ts';

export const provinceSchema = z.enum(['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT']);
export type Province = z.infer<typeof provinceSchema>;

export const taxKindSchema = z.enum(['hst', 'gst', 'gst_qst']);
export type TaxKind = z.infer<typeof taxKindSchema>;

/** Canada's time zones, from east to west. A fixed list, so that every phone's zone data knows each of them. */
export const timeZoneSchema = z.enum(
  [
    'America/St_Johns',
    'America/Halifax',
    'America/Moncton',
    'America/Blanc-Sablon',
    'America/Toronto',
    'America/Iqaluit',
    'America/Atikokan',
    'America/Winnipeg',
    'America/Regina',
    'America/Edmonton',
    'America/Dawson_Creek',
    'America/Whitehorse',
    'America/Vancouver',
  ],
  'REQUIRED',
);
export type TimeZone = z.infer<typeof timeZoneSchema>;

export interface ProvincePreset {
  timeZone: TimeZone;
  hstRate: Decimal;
  taxKind: TaxKind;
}

export const PROVINCE_PRESETS: Record<Province, ProvincePreset> = {
  AB: { timeZone: 'America/Edmonton', hstRate: '0.05', taxKind: 'gst' },
  BC: { timeZone: 'America/Vancouver', hstRate: '0.05', taxKind: 'gst' },
  MB: { timeZone: 'America/Winnipeg', hstRate: '0.05', taxKind: 'gst' },
  NB: { timeZone: 'America/Moncton', hstRate: '0.15', taxKind: 'hst' },
  NL: { timeZone: 'America/St_Johns', hstRate: '0.15', taxKind: 'hst' },
  NS: { timeZone: 'America/Halifax', hstRate: '0.14', taxKind: 'hst' },
  NT: { timeZone: 'America/Edmonton', hstRate: '0.05', taxKind: 'gst' },
  NU: { timeZone: 'America/Iqaluit', hstRate: '0.05', taxKind: 'gst' },
  ON: { timeZone: 'America/Toronto', hstRate: '0.13', taxKind: 'hst' },
  PE: { timeZone: 'America/Halifax', hstRate: '0.15', taxKind: 'hst' },
  QC: { timeZone: 'America/Toronto', hstRate: '0.14975', taxKind: 'gst_qst' },
  SK: { timeZone: 'America/Regina', hstRate: '0.05', taxKind: 'gst' },
  YT: { timeZone: 'America/Whitehorse', hstRate: '0.05', taxKind: 'gst' },
};
