export type DocumentErrorCode = 'DOCUMENT_IMMUTABLE' | 'DOCUMENT_RETAINED';
