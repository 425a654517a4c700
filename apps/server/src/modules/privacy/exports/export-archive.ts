import type { FileFormat } from '@fuel-fleet/domain/file-format';
import { buildFilePath } from '@fuel-fleet/domain/files';
import type { Language } from '@fuel-fleet/domain/language';
import { createCsvStream, type CsvValue } from '../../../csv/write-csv.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Download } from '../../../http/send-download.ts';
import { createZipStream, type ZipEntry } from '../../../zip/write-zip.ts';
import type { UploadedFile } from '../../files/file-references.service.ts';
import { readUploadedFile } from '../../files/files.service.ts';
import { PRIVACY_MESSAGES } from '../privacy.messages.ts';

export type ExportRow = Record<string, unknown>;

export interface ExportSheet {
  name: string;
  columnNames: string[];
  pages: Iterable<ExportRow[]> | AsyncIterable<ExportRow[]>;
}

export interface ExportContent {
  ownerName: string;
  sheets: ExportSheet[];
  files: UploadedFile[];
}

function toCsvValue(value: unknown): CsvValue {
  return typeof value === 'string' || value === null ? value : JSON.stringify(value);
}

function buildSheetEntry({ name, columnNames, pages }: ExportSheet): ZipEntry {
  const columns = columnNames.map((header) => ({ header, getValue: (row: ExportRow) => toCsvValue(row[header]) }));
  return { path: `${name}.csv`, readContent: async () => createCsvStream(columns, pages) };
}

/** A record's `files/<id>` is the start of its file's path in the archive. */
function buildArchivePath(fileId: string, format: FileFormat): string {
  return `${buildFilePath(fileId)}.${format}`;
}

export function buildExportArchive(
  dependencies: Dependencies,
  { ownerName, sheets, files }: ExportContent,
  language: Language,
): Download {
  const { formatName, formatReadme } = PRIVACY_MESSAGES[language].archive;
  const now = dependencies.clock.getNow();
  const entries: ZipEntry[] = [
    { path: 'README.txt', readContent: async () => Buffer.from(formatReadme(ownerName, now)) },
    ...sheets.map(buildSheetEntry),
    ...files.map((file) => ({
      path: buildArchivePath(file.id, file.format),
      readContent: () => readUploadedFile(dependencies, file),
    })),
  ];
  return { name: formatName(ownerName), extension: 'zip', content: createZipStream(entries, now) };
}
