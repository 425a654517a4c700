import type { SeedContext } from './seed-context.ts';

export async function seedPayroll(_context: SeedContext): Promise<void> {}
