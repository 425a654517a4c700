import type { SeedContext } from './seed-context.ts';

export async function seedSchedule(_context: SeedContext): Promise<void> {}
