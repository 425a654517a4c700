import type { SeedContext } from './seed-context.ts';

export async function seedAlerts(_context: SeedContext): Promise<void> {}
