import { XMLParser } from 'fast-xml-parser';

// A cell that shows 007 can hold the number 7 with the format "000". The workbook reader applies no number format.

/** An XML element: its attributes under `$`, and its children by tag name. */
type XmlElement = { $?: Record<string, string> } & { [tagName: string]: XmlElement[] | undefined };

/** The files of a workbook's archive, by path. */
export type WorkbookParts = Map<string, Buffer>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: '$',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_tagName, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the attributes of each element at `elementPath`, such as "workbook/sheets/sheet". */
function listAttributes(part: Buffer | undefined, elementPath: string): Record<string, string>[] {
  let elements = [xmlParser.parse(part ?? '') as XmlElement];
  for (const tagName of elementPath.split('/')) {
    elements = elements.flatMap((element) => element[tagName] ?? []);
  }
  return elements.map((element) => element.$ ?? {});
}

/** Returns, by style index, the number of digits to which the style pads, or 0. */
function listStyleDigitCounts(parts: WorkbookParts): number[] {
  const styles = parts.get('xl/styles.xml');
  const formats = listAttributes(styles, 'styleSheet/numFmts/numFmt');
  return listAttributes(styles, 'styleSheet/cellXfs/xf').map((style) => {
    const formatCode = formats.find((format) => format.numFmtId === style.numFmtId)?.formatCode ?? '';
    return /^0{2,30}$/.test(formatCode) ? formatCode.length : 0;
  });
}

function findSheetPart(parts: WorkbookParts, sheetName: string): Buffer | undefined {
  const sheet = listAttributes(parts.get('xl/workbook.xml'), 'workbook/sheets/sheet').find(
    ({ name }) => name === sheetName,
  );
  const relationships = listAttributes(parts.get('xl/_rels/workbook.xml.rels'), 'Relationships/Relationship');
  const target = relationships.find((relationship) => relationship.Id === sheet?.id)?.Target ?? '';
  return parts.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
}

/** Converts a reference such as "AB12" to zero-based indexes. */
function parseCellReference(reference: string): { rowIndex: number; columnIndex: number } {
  const letters = reference.replace(/\d/g, '');
  const columnNumber = [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
  return { rowIndex: Number(reference.slice(letters.length)) - 1, columnIndex: columnNumber - 1 };
}

/** Restores in `rows` the leading zeros that the sheet's number formats display. */
export function applyZeroPadding(parts: WorkbookParts, sheetName: string, rows: string[][]): void {
  const digitCounts = listStyleDigitCounts(parts);
  if (digitCounts.every((digitCount) => digitCount === 0)) {
    return;
  }
  const cells = listAttributes(findSheetPart(parts, sheetName), 'worksheet/sheetData/row/c');
  for (const { r: reference = '', s: styleIndex = '0' } of cells) {
    const { rowIndex, columnIndex } = parseCellReference(reference);
    const row = rows[rowIndex] ?? [];
    const text = row[columnIndex] ?? '';
    if (/^\d+$/.test(text)) {
      row[columnIndex] = text.padStart(digitCounts[Number(styleIndex)] ?? 0, '0');
    }
  }
}
