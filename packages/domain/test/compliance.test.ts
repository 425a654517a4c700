import { describe, expect, test } from 'vitest';
import { findReminderThreshold, getDocumentState, listComplianceItems, listUrgentItems } from '../src/compliance.ts';
import { canDeleteDocument } from '../src/documents.ts';
import { detectFileFormat } from '../src/file-format.ts';

function buildDocument(id, documentType, expiresOn, fields = {}) {
  const defaults = { userId: 'driver', truckId: null, seriesId: null, uploadedAt: '2026-01-01T00:00:00.000Z' };
  return { id, documentType, expiresOn, ...defaults, ...fields };
}

function listDriverItems(documents) {
  return listComplianceItems('driver', documents, '2027-01-08');
}

describe('getDocumentState', () => {
  test.each([
    ['no document', '2027-01-08', null, 'missing'],
    ['-1 day across New Year', '2027-01-01', '2026-12-31', 'expired'],
    ['0 days', '2027-01-08', '2027-01-08', 'expiring'],
    ['20 days', '2027-01-08', '2027-01-28', 'expiring'],
    ['30 days across DST end', '2026-10-15', '2026-11-14', 'expiring'],
    ['31 days across DST start', '2027-03-01', '2027-04-01', 'valid'],
    ['31 days across leap day', '2028-02-01', '2028-03-03', 'valid'],
  ])('%s: on %s, expiry %s is %s', (_name, today, expiresOn, expected) => {
    expect(getDocumentState(expiresOn, today)).toBe(expected);
  });
});

describe('listComplianceItems', () => {
  test('lists every required type as missing, and never "other"', () => {
    expect(listDriverItems([]).map((item) => `${item.documentType} ${item.state}`)).toEqual([
      'licence missing',
      'tdg missing',
      'whmis missing',
      'cfa missing',
      'medical missing',
    ]);
  });

  test('takes the state from the newest document, although an older one expires later', () => {
    const [licence] = listDriverItems([
      buildDocument('old', 'licence', '2030-01-01'),
      buildDocument('new', 'licence', '2027-01-01', { uploadedAt: '2026-06-01T00:00:00.000Z' }),
    ]);

    expect(licence).toMatchObject({ state: 'expired', document: { id: 'new' } });
  });

  test('lists the newest document of each "other" series', () => {
    const items = listDriverItems([
      buildDocument('first-aid', 'other', '2028-01-01'),
      buildDocument('pass', 'other', '2026-12-01'),
      buildDocument('new-pass', 'other', '2028-01-01', { seriesId: 'pass', uploadedAt: '2026-12-01T00:00:00.000Z' }),
    ]);

    expect(items.flatMap((item) => item.document?.id ?? [])).toEqual(['new-pass', 'first-aid']);
  });
});

test('urgent items are ordered expired, expiring by date, then missing', () => {
  const items = listDriverItems([
    buildDocument('1', 'tdg', '2027-01-28'),
    buildDocument('2', 'whmis', '2027-01-10'),
    buildDocument('3', 'cfa', '2029-01-01'),
    buildDocument('4', 'medical', '2027-01-02'),
  ]);

  expect(listUrgentItems(items).map((item) => item.documentType)).toEqual(['medical', 'whmis', 'tdg', 'licence']);
});

test.each([
  ['2027-01-07', undefined],
  ['2027-01-08', 30],
  ['2027-01-30', 30],
  ['2027-01-31', 7],
  ['2027-02-06', 7],
  ['2027-02-07', 0],
  ['2027-02-10', 0],
])('on %s, the reminder threshold of an expiry on 2027-02-07 is %s', (today, expected) => {
  expect(findReminderThreshold('2027-02-07', today)).toBe(expected);
});

test.each([
  ['driver', 'tdg', '2026-01-01T23:59:00.000Z', true],
  ['driver', 'medical', '2026-01-02T00:00:00.000Z', false],
  ['driver', 'other', '2026-06-01T15:00:00.000Z', true],
  ['broker', 'medical', '2026-06-01T15:00:00.000Z', true],
  ['broker', 'tdg', '2029-01-08T15:00:00.000Z', false],
  ['broker', 'tdg', '2029-01-09T15:00:00.000Z', true],
])('a %s deleting their %s document of 2026-01-01, expiring 2027-01-08, at %s: %s', (role, type, now, expected) => {
  const document = buildDocument('1', type, '2027-01-08', { uploadedBy: 'user' });

  expect(canDeleteDocument({ userId: 'user', role }, document, now, 'America/Toronto')).toBe(expected);
});

test.each([
  ['PDF', 'pdf', '%PDF-1.7'],
  ['JPEG', 'jpg', '\xFF\xD8\xFF\xE0'],
  ['PNG', 'jpg', '\x89PNG\r\n'],
  ['WebP', 'jpg', 'RIFF\n\0\0\0WEBP'],
  ['HEIC', undefined, '\0\0\0\x18ftypheic'],
  ['empty', undefined, ''],
])('the format of %s content is %s', (_name, expected, content) => {
  expect(detectFileFormat(Buffer.from(content, 'latin1'))).toBe(expected);
});
