import { z } from 'zod';

/** The Android application id and the iOS bundle identifier. */
export const APPLICATION_ID = 'ca.fuelfleet.app';

export const appVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'Expected <major>.<minor>.<patch>');

/** Compares numerically: 1.9.0 is below 1.10.0. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const minimumParts = minimumVersion.split('.');
  const differences = version.split('.').map((part, index) => Number(part) - Number(minimumParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
