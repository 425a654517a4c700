import { pickLoadInput, type LoadInput } from '@fuel-fleet/domain/loads';
import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export interface LoadOutboxInputs {
  load: LoadInput;
}

export const LOAD_OUTBOX_TYPES: OutboxTypeDefinitions<LoadOutboxInputs> = {
  load: {
    listFilePaths: (input) => input.photoPaths,
    findAuthoredInput: (load, userId) => (load.driverId === userId ? pickLoadInput(load) : undefined),
  },
};
