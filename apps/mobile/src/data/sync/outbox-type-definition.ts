import type { RecordOfType, RecordType } from '@fuel-fleet/domain/records';

/** How the outbox handles one record type that can be written offline. */
export interface OutboxTypeDefinition<Type extends RecordType, Input> {
  listFilePaths(input: Input): string[];
  /** Returns what `userId` entered, to send again after a server restore; undefined for someone else's record. */
  findAuthoredInput(record: RecordOfType<Type>, userId: string): Input | undefined;
}

export type OutboxTypeDefinitions<Inputs> = {
  [Type in keyof Inputs & RecordType]: OutboxTypeDefinition<Type, Inputs[Type]>;
};
