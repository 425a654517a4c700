import { countDaysBetween, type LocalDate } from './calendar.ts';
import { groupItems } from './collections.ts';
import {
  getDocumentOwner,
  REQUIRED_DOCUMENT_TYPES,
  type DocumentOwnerKind,
  type DocumentRecord,
  type DocumentType,
} from './documents.ts';

export const EXPIRING_WITHIN_DAYS = 30;
const REMINDER_THRESHOLD_DAYS = [0, 7, EXPIRING_WITHIN_DAYS];

/** Most urgent first. */
const DOCUMENT_STATES = ['expired', 'expiring', 'missing', 'valid'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

type DatedDocument = Pick<
  DocumentRecord,
  'id' | 'userId' | 'truckId' | 'documentType' | 'seriesId' | 'expiresOn' | 'uploadedAt'
>;

/** One line of an owner's checklist: a required type, or one 'other' series. */
export interface ComplianceItem<Document> {
  documentType: DocumentType;
  /** The current document. Undefined when `state` is 'missing'. */
  document: Document | undefined;
  state: DocumentState;
}

export function getDocumentState(expiresOn: LocalDate | null, today: LocalDate): DocumentState {
  if (expiresOn === null) {
    return 'missing';
  }
  if (expiresOn < today) {
    return 'expired';
  }
  return countDaysBetween(today, expiresOn) <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

/** Returns the smallest threshold, in days before expiry, that `today` has reached. */
export function findReminderThreshold(expiresOn: LocalDate, today: LocalDate): number | undefined {
  return REMINDER_THRESHOLD_DAYS.find((thresholdDays) => countDaysBetween(today, expiresOn) <= thresholdDays);
}

/** A series is a document and those that it replaced. */
function buildSeriesKey(document: DatedDocument): string {
  const series = document.documentType === 'other' ? (document.seriesId ?? document.id) : document.documentType;
  return `${getDocumentOwner(document).id}:${series}`;
}

function sortNewestFirst<Document extends DatedDocument>(documents: readonly Document[]): Document[] {
  return [...documents].sort((first, second) => (first.uploadedAt + first.id < second.uploadedAt + second.id ? 1 : -1));
}

/** Lists the series of `member`, newest first. */
export function listSeries<Document extends DatedDocument>(
  documents: readonly Document[],
  member: Document,
): Document[] {
  return sortNewestFirst(documents.filter((document) => buildSeriesKey(document) === buildSeriesKey(member)));
}

/** The newest document of each series is current, even when an older one expires later. */
export function listCurrentDocuments<Document extends DatedDocument>(documents: readonly Document[]): Document[] {
  return [...groupItems(sortNewestFirst(documents), buildSeriesKey).values()].flatMap((series) => series.slice(0, 1));
}

export function groupByOwnerId<Document extends DatedDocument>(
  documents: readonly Document[],
): Map<string, Document[]> {
  return groupItems(documents, (document) => getDocumentOwner(document).id);
}

/** Lists the required types in their fixed order, then the owner's 'other' documents. */
export function listComplianceItems<Document extends DatedDocument>(
  ownerKind: DocumentOwnerKind,
  ownerDocuments: readonly Document[],
  today: LocalDate,
): ComplianceItem<Document>[] {
  const currentDocuments = listCurrentDocuments(ownerDocuments);
  const requiredItems = REQUIRED_DOCUMENT_TYPES[ownerKind].map((documentType) => ({
    documentType,
    document: currentDocuments.find((document) => document.documentType === documentType),
  }));
  const otherItems = currentDocuments
    .filter((document) => document.documentType === 'other')
    .map((document) => ({ documentType: document.documentType, document }));
  return [...requiredItems, ...otherItems].map((item) => ({
    ...item,
    state: getDocumentState(item.document?.expiresOn ?? null, today),
  }));
}

/** Orders by state, then by the earlier expiry. */
export function compareUrgency(first: ComplianceItem<DatedDocument>, second: ComplianceItem<DatedDocument>): number {
  const stateOrder = DOCUMENT_STATES.indexOf(first.state) - DOCUMENT_STATES.indexOf(second.state);
  if (stateOrder !== 0 || first.document === undefined || second.document === undefined) {
    return stateOrder;
  }
  return countDaysBetween(second.document.expiresOn, first.document.expiresOn);
}

/** Lists the expired, expiring and missing items, most urgent first. */
export function listUrgentItems<Document extends DatedDocument>(
  items: readonly ComplianceItem<Document>[],
): ComplianceItem<Document>[] {
  return items.filter((item) => item.state !== 'valid').sort(compareUrgency);
}
