import type { SeedContext } from './seed-context.ts';

export async function seedChat(_context: SeedContext): Promise<void> {}
