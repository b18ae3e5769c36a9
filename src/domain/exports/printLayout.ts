import { formatDate } from '../formatting';
import type { CalendarDate } from '../types';
import { renderHtml, type Html, type HtmlValue } from './html';

export type PrintLine = string | null | false;

export interface PrintColumn<Row> {
  header: string;
  widthPercent: number;
  /** An empty line is left out. */
  listLines: (row: Row) => PrintLine[];
}

// No page size is set, so the same document fills A4 and Letter.
const STYLE_SHEET = renderHtml`
@page { margin: 14mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #000; background: #fff; font: 8.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 8mm; padding-bottom: 2.5mm; border-bottom: 1.5pt solid #000; }
header p { margin: 0; text-align: right; white-space: nowrap; }
h1 { margin: 0; font-size: 20pt; line-height: 1.15; }
h1 span { display: block; margin-bottom: 1mm; font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; }
dl { display: flex; flex-wrap: wrap; gap: 2mm 9mm; margin: 4mm 0 5mm; }
dt { font-size: 8pt; }
dd { margin: 0; font-size: 10pt; font-weight: 600; }
.charts { display: flex; gap: 8mm; margin-bottom: 5mm; break-inside: avoid; }
figure { flex: 1; margin: 0; }
figcaption { margin-bottom: 1mm; font-weight: 700; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
tbody { border-bottom: 0.5pt solid #000; }
tbody, tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 1.4mm 1.5mm; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1pt solid #000; font-size: 8pt; vertical-align: bottom; }
td:first-child { font-weight: 600; }
.note td { padding-top: 0; font-style: italic; white-space: pre-line; }
`;

export function createColumn<Row>(
  header: string,
  widthPercent: number,
  listLines: PrintColumn<Row>['listLines'],
): PrintColumn<Row> {
  return { header, widthPercent, listLines };
}

function renderLines(lines: readonly PrintLine[]): Html[] {
  return lines.filter(Boolean).map((line) => renderHtml`<div>${line}</div>`);
}

/** A row and its note share a `tbody`, which no page break splits. */
export function renderTable<Row>(
  columns: readonly PrintColumn<Row>[],
  rows: readonly Row[],
  getNote?: (row: Row) => string,
): Html {
  const headers = columns.map(
    ({ header, widthPercent }) => renderHtml`<th style="width:${widthPercent}%">${header}</th>`,
  );
  const rowGroups = rows.map((row) => {
    const cells = columns.map(
      ({ listLines }) => renderHtml`<td>${renderLines(listLines(row))}</td>`,
    );
    const note = getNote?.(row) ?? '';
    const noteRow =
      note !== '' &&
      renderHtml`<tr class="note"><td></td><td colspan="${columns.length - 1}">${note}</td></tr>`;
    return renderHtml`<tbody><tr>${cells}</tr>${noteRow}</tbody>`;
  });
  return renderHtml`<table><thead><tr>${headers}</tr></thead>${rowGroups}</table>`;
}

interface PrintPage {
  category: string;
  title: string;
  /** A fact with a null value is left out. */
  facts: Record<string, string | null>;
  body: HtmlValue;
  today: CalendarDate;
}

/** A complete document. Its content security policy forbids scripts and every request. */
export function renderDocument({ category, title, facts, body, today }: PrintPage): string {
  const factItems = Object.entries(facts).map(
    ([label, value]) => value !== null && renderHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return renderHtml`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${category}: ${title}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><h1><span>${category}</span>${title}</h1><p><b>Broodbook</b><br>Printed ${formatDate(today, null)}</p></header>
<dl>${factItems}</dl>
${body}
</body>
</html>`.markup;
}
