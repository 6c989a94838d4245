import { PDF_MIME_TYPE } from '@/domain/document';
import { formatNumber } from '@/utils/numberFormat';

export interface Drawing {
  extension: string;
  mimeType: string;
  content: string;
}

export type PricedItem = [name: string, quantity: number, unitPrice: number];

function drawText(x: number, y: number, size: number, text: string, attributes = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${text}</text>`;
}

function buildSvg(width: number, height: number, elements: string[]): Drawing {
  const content = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}" font-family="sans-serif" fill="#1F2937">
    <rect width="${width}" height="${height}" fill="#FFFFFF"/>${elements.join('')}</svg>`;
  return { extension: '.svg', mimeType: 'image/svg+xml', content };
}

export function drawBusinessCard(
  company: string,
  role: string,
  contactLines: string[],
  color: string,
): Drawing {
  return buildSvg(910, 550, [
    `<rect width="28" height="550" fill="${color}"/><circle cx="790" cy="116" r="56" fill="${color}"/>`,
    drawText(790, 136, 56, company.charAt(0), 'fill="#FFFFFF" font-weight="bold" text-anchor="middle"'),
    drawText(90, 136, 52, company, `fill="${color}" font-weight="bold"`),
    drawText(90, 290, 76, role, 'font-weight="bold" letter-spacing="12"'),
    '<path d="M90 360H846" stroke="#D1D5DB" stroke-width="3"/>',
    ...contactLines.map((line, lineIndex) => drawText(90, 424 + lineIndex * 52, 32, line, 'fill="#5B6472"')),
  ]);
}

export function drawQuote(company: string, subject: string, items: PricedItem[]): Drawing {
  const total = items.reduce((sum, [, quantity, unitPrice]) => sum + quantity * unitPrice, 0);
  const rows = [
    ['品名', '数量', '単価', '金額'],
    ...items.map(([name, quantity, unitPrice]) => [
      name,
      ...[quantity, unitPrice, quantity * unitPrice].map(formatNumber),
    ]),
    ['合計（税別）', '', '', formatNumber(total)],
  ];
  return buildSvg(840, 1188, [
    drawText(420, 140, 60, '御見積書', 'font-weight="bold" text-anchor="middle" letter-spacing="16"'),
    drawText(70, 260, 36, `${company} 御中`),
    drawText(70, 324, 26, `件名：${subject}`),
    drawText(70, 410, 38, `御見積金額 ¥${formatNumber(total)}`, 'font-weight="bold"'),
    '<rect x="70" y="474" width="700" height="70" fill="#EEF2FF"/>',
    ...rows.flatMap(([name = '', ...numbers], rowIndex) => {
      const y = 520 + rowIndex * 70;
      return [
        drawText(84, y, 26, name),
        ...numbers.map((text, columnIndex) =>
          drawText(490 + columnIndex * 134, y, 26, text, 'text-anchor="end"'),
        ),
        `<path d="M70 ${y + 24}H770" stroke="#9CA3AF" stroke-width="2"/>`,
      ];
    }),
    drawText(70, 1090, 24, '有効期限：発行日より30日', 'fill="#5B6472"'),
  ]);
}

function drawPdfText(x: number, y: number, size: number, text: string): string {
  const hexCodes = [...text].map((character) => character.charCodeAt(0).toString(16).padStart(4, '0'));
  return `BT /F1 ${size} Tf ${x} ${y} Td <${hexCodes.join('')}> Tj ET`;
}

/** Returns a one-page PDF. It is ASCII only, so string offsets are byte offsets. The viewer supplies the font. */
function buildPdf(pageContent: string): Drawing {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiKakuGo-W5 /Encoding /UniJIS-UCS2-H /DescendantFonts [6 0 R] >>',
    `<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiKakuGo-W5 /FontDescriptor 7 0 R /W [1 95 580]
      /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>`,
    `<< /Type /FontDescriptor /FontName /HeiseiKakuGo-W5 /Flags 4 /FontBBox [-92 -250 1010 922]
      /ItalicAngle 0 /Ascent 752 /Descent -221 /CapHeight 737 /StemV 114 >>`,
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  objects.forEach((object, objectIndex) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${objectIndex + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { extension: '.pdf', mimeType: PDF_MIME_TYPE, content: body + crossReferences + trailer };
}

export function drawPriceList(title: string, items: PricedItem[]): Drawing {
  const rows = items.flatMap(([name, , unitPrice], rowIndex) => {
    const y = 680 - rowIndex * 48;
    return [
      drawPdfText(60, y, 18, name),
      drawPdfText(450, y, 18, `${formatNumber(unitPrice)}円`),
      `0.7 G 60 ${y - 16} m 535 ${y - 16} l S`,
    ];
  });
  return buildPdf([drawPdfText(60, 750, 30, title), ...rows].join('\n'));
}
