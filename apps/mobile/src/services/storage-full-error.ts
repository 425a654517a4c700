/** The database, preferences, file storage and pickers reject with this when the phone has no space for a write. */
export class StorageFullError extends Error {}
