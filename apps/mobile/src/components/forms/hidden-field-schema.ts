import { z } from 'zod';

/** A field that the form does not show is left out of the request. */
export const hiddenFieldSchema = z.string().transform(() => undefined);
