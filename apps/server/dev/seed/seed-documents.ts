import { randomUUID } from 'node:crypto';
import { addDays, addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import { EXPIRING_WITHIN_DAYS } from '@fuel-fleet/domain/compliance';
import { REQUIRED_DOCUMENT_TYPES, type DocumentType } from '@fuel-fleet/domain/documents';
import type { Caller } from '../../src/http/caller.ts';
import { formatOwnerName } from '../../src/modules/documents/audit-sections.ts';
import { DOCUMENT_MESSAGES } from '../../src/modules/documents/documents.messages.ts';
import {
  insertDocuments,
  listDocumentOwners,
  type StoredDocument,
  type StoredOwner,
} from '../../src/modules/documents/documents.repository.ts';
import { replaceFileReferences } from '../../src/modules/files/file-references.service.ts';
import { uploadFile } from '../../src/modules/files/files.service.ts';
import { renderPdf } from '../../src/pdf/render-pdf.ts';
import { DEMO_DRIVER_NAMES, DEMO_ORGANISATION_NAME } from './demo-data.ts';
import { renderDocumentImage } from './document-image.ts';
import { createRandomIntegerGenerator, pickItem, type SeedContext } from './seed-context.ts';

const VALIDITY_DAYS = { driver: 1095, truck: 365 };

/** The days until each document of a series expires, newest first. Every series not listed has one valid document. */
const DAYS_LEFT_BY_OWNER_NAME: Record<string, Partial<Record<DocumentType, number[]>>> = {
  'Marc Tremblay': { licence: [796], tdg: [603, -480], whmis: [-6], cfa: [], medical: [20, -1070] },
  'Harjit Gill': { tdg: [4] },
  'Luc Rhéaume': { licence: [27] },
  'Victor Nguyen': { medical: [] },
  '209': { tank_test: [12] },
};

interface DemoDocument {
  owner: StoredOwner;
  documentType: DocumentType;
  number: string;
  daysLeft: number;
  isCurrent: boolean;
  uploader: Caller;
}

function listDemoDocuments({ broker, drivers }: SeedContext, owners: StoredOwner[]): DemoDocument[] {
  const getRandomInteger = createRandomIntegerGenerator(31);
  return owners.flatMap((owner) =>
    REQUIRED_DOCUMENT_TYPES[owner.kind].flatMap((documentType) => {
      const validDaysLeft = 60 + getRandomInteger(VALIDITY_DAYS[owner.kind] - 70);
      const series = DAYS_LEFT_BY_OWNER_NAME[owner.name]?.[documentType] ?? [validDaysLeft];
      return series.map((daysLeft, index) => ({
        owner,
        documentType,
        number: `${documentType.slice(0, 3).toUpperCase()}-${100_000 + getRandomInteger(900_000)}`,
        daysLeft,
        isCurrent: index === 0,
        uploader: owner.name === DEMO_DRIVER_NAMES[0] ? pickItem(drivers, 0) : broker,
      }));
    }),
  );
}

/** Drawing is slow, so only these documents get their own image. The rest share one file per type. */
function hasOwnFile({ uploader, daysLeft }: DemoDocument): boolean {
  return uploader.role === 'driver' || daysLeft <= EXPIRING_WITHIN_DAYS;
}

function renderFile({ today }: SeedContext, document: DemoDocument): Promise<Buffer> {
  const title = DOCUMENT_MESSAGES.en.types[document.documentType];
  if (document.documentType === 'insurance') {
    return renderPdf({
      content: [{ text: title, style: 'title' }, `Specimen fleet policy of ${DEMO_ORGANISATION_NAME}`],
    });
  }
  const details = [
    formatOwnerName('en', document.owner),
    `No. ${document.number}`,
    `Expires ${addDays(today, document.daysLeft)}`,
  ];
  return renderDocumentImage(title, hasOwnFile(document) ? details : [DEMO_ORGANISATION_NAME, 'Office copy']);
}

function toStoredDocument({ now, today }: SeedContext, document: DemoDocument, filePath: string): StoredDocument {
  const { owner, documentType, number, daysLeft, isCurrent, uploader } = document;
  const uploadedAt = addMilliseconds(now, (daysLeft - VALIDITY_DAYS[owner.kind]) * DAY_MS);
  return {
    id: randomUUID(),
    orgId: uploader.orgId,
    userId: owner.kind === 'driver' ? owner.id : null,
    truckId: owner.kind === 'truck' ? owner.id : null,
    documentType,
    name: null,
    number,
    expiresOn: addDays(today, daysLeft),
    filePath,
    fileFormat: documentType === 'insurance' ? 'pdf' : 'jpg',
    seriesId: null,
    uploadedAt,
    uploadedBy: uploader.userId,
    isCurrent,
    version: 1,
    editSeriesId: null,
    editNumber: 0,
    editedAt: uploadedAt,
    updatedAt: uploadedAt,
    isDeleted: false,
  };
}

async function attachSharedFile(context: SeedContext, documents: DemoDocument[]): Promise<StoredDocument[]> {
  const firstDocument = pickItem(documents, 0);
  const content = await renderFile(context, firstDocument);
  const { path } = await uploadFile(context.dependencies, firstDocument.uploader, randomUUID(), content);
  return documents.map((document) => toStoredDocument(context, document, path));
}

export async function seedDocuments(context: SeedContext): Promise<void> {
  const { database } = context.dependencies;
  const { orgId } = context.broker;
  const demoDocuments = listDemoDocuments(context, await database.runTenantQuery(orgId, listDocumentOwners));
  const fileGroups = groupItems(demoDocuments, (document) => (hasOwnFile(document) ? document : document.documentType));
  const storedGroups = await Promise.all([...fileGroups.values()].map((group) => attachSharedFile(context, group)));

  const documents = storedGroups.flat();
  const fileReferences = documents.map(({ id, filePath }) => ({ id, filePaths: [filePath] }));
  await database.runTenantTransaction(orgId, async (scope) => {
    await insertDocuments(scope, documents);
    await replaceFileReferences(scope, 'compliance_doc', fileReferences);
  });
}
