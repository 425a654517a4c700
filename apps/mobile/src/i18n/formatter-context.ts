import { createRequiredContext } from '../required-context.ts';
import type { Formatter } from './formatter.ts';

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');
