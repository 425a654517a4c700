import escapeHtml from 'escape-html';
import sharp from 'sharp';

/** Draws a wallet card as photographed on a truck's seat. */
export function renderDocumentImage(title: string, lines: string[]): Promise<Buffer> {
  const lineElements = lines.map((line, index) => `<text x="300" y="${245 + index * 55}">${escapeHtml(line)}</text>`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="580">
      <rect width="900" height="580" fill="#3B4148"/>
      <g transform="rotate(-2 450 290)" font-family="DejaVu Sans, Helvetica, sans-serif" font-size="29" fill="#26323A">
        <rect x="70" y="55" width="760" height="470" rx="28" fill="#F4F6F2"/>
        <path d="M70 160V83a28 28 0 0 1 28-28h704a28 28 0 0 1 28 28v77z" fill="#1F5673"/>
        <text x="110" y="122" font-size="36" font-weight="bold" fill="#FFFFFF">${escapeHtml(title.toUpperCase())}</text>
        <circle cx="185" cy="285" r="70" fill="#D9E3E8"/>
        <path d="M150 287l25 25 46-52" fill="none" stroke="#1F5673" stroke-width="12" stroke-linecap="round"/>
        ${lineElements.join('')}
        <path d="M115 475q35-75 55-30t40 8t32-20t28 35t32-4t48-24" fill="none" stroke="#223B8F" stroke-width="4"/>
        <text x="420" y="475" font-size="24" fill="#8A969E">SPECIMEN</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
