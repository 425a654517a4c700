import type { EditAlertInput, editAlertSchema } from '@fuel-fleet/domain/alerts';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type AlertFormHandle = UseFormReturn<z.input<typeof editAlertSchema>, unknown, EditAlertInput>;
