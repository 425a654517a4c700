import type { SeedContext } from './seed-context.ts';

export async function seedInsights(_context: SeedContext): Promise<void> {}
