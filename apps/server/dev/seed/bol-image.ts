import escapeHtml from 'escape-html';
import sharp from 'sharp';

export interface BolImageFields {
  bolNumber: string;
  terminalName: string;
  destination: string;
  loadedAtText: string;
  unitNumber: string;
  product: string;
  litres: number;
}

/** Draws a bill of lading as photographed on a truck's dashboard. */
export function renderBolImage(fields: BolImageFields): Promise<Buffer> {
  const formatText = (text: string): string => escapeHtml(text.toUpperCase());
  const formatVolume = (litres: number): string => Math.round(litres).toLocaleString('en-CA').replace(',', ' ');
  const unNumber = fields.product === 'diesel' ? 'UN1202' : 'UN1203';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="700">
      <rect width="1000" height="700" fill="#3B4148"/>
      <g transform="rotate(-2 500 350)" font-family="DejaVu Sans Mono, Menlo, monospace" font-size="29" fill="#33312C">
        <rect x="105" y="45" width="790" height="720" fill="#F6F2E7"/>
        <text x="150" y="125" font-size="38" font-weight="bold">BILL OF LADING</text>
        <text x="850" y="125" font-size="34" font-weight="bold" text-anchor="end">${formatText(fields.bolNumber)}</text>
        <path d="M150 155H850M150 315H850M150 450H850" stroke="#99958A" stroke-width="2"/>
        <text x="150" y="205">FROM ${formatText(fields.terminalName)} TERMINAL</text>
        <text x="150" y="247">TO ${formatText(fields.destination)}</text>
        <text x="150" y="289">${fields.loadedAtText} UNIT ${formatText(fields.unitNumber)}</text>
        <text x="150" y="365">PRODUCT</text><text x="530" y="365">GROSS</text><text x="710" y="365">NET 15C</text>
        <g font-weight="bold">
          <text x="150" y="418">${unNumber} ${formatText(fields.product)}</text>
          <text x="530" y="418">${formatVolume(fields.litres)}</text>
          <text x="710" y="418">${formatVolume(fields.litres * 1.017)}</text>
        </g>
        <path d="M165 580q45-95 70-40t50 10t40-25t35 45t40-5t60-30" fill="none" stroke="#223B8F" stroke-width="4"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
