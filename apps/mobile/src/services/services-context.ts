import { createRequiredContext } from '../required-context.ts';
import type { Services } from './services.ts';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
