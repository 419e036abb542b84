import { LIGHT_PALETTE, type Tone } from '@rondel/domain';
import type { Content, ContentText, CustomTableLayout, TableCell } from 'pdfmake/interfaces.js';
import { buildText, type TextStyle } from './text-runs.js';

const { tones, border, mutedText } = LIGHT_PALETTE;

/** An A4 page without its side margins. */
export const CONTENT_WIDTH_PT = 515;
const SECTION_GAP_PT = 14;

export const SMALL_TEXT = { fontSize: 7.5, color: mutedText } satisfies TextStyle;

export function buildHorizontalRule(lineColor: string, lineWidth: number): Content {
  return {
    canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH_PT, y2: 0, lineColor, lineWidth }],
  };
}

export function buildTitle(kind: string, title: string, subtitleParts: string[]): Content {
  return {
    marginBottom: 12,
    stack: [
      { text: kind, bold: true, color: mutedText },
      buildText(title, { fontSize: 20, bold: true, lineHeight: 0.95 }),
      buildText(subtitleParts.filter(Boolean).join(' · '), { fontSize: 10, color: mutedText }),
    ],
  };
}

function buildHeading(title: string): ContentText {
  return buildText(title, { fontSize: 12, bold: true });
}

/** A titled block that stays on one page. */
export function buildSection(title: string, content: Content): Content {
  return {
    unbreakable: true,
    marginTop: SECTION_GAP_PT + 4,
    stack: [{ ...buildHeading(title), marginBottom: 6 }, content],
  };
}

export function buildToneText(text: string, tone: Tone): ContentText {
  return buildText(text, { bold: true, color: tones[tone].text });
}

/** Puts `details` in small type under `main`, leaving out empty ones. */
export function buildCaptioned(main: Content, ...details: (string | null | undefined)[]): Content {
  const caption = details.filter(Boolean).join(' · ');
  return caption ? [main, buildText(caption, SMALL_TEXT)] : main;
}

/** Draws tinted cells side by side, each with the padding of a card. */
function buildCards(cards: { stack: Content[]; fillColor: string }[]): Content {
  const layout: CustomTableLayout = {
    hLineWidth: () => 0,
    vLineWidth: index => (index === 0 || index === cards.length ? 0 : 6),
    vLineColor: LIGHT_PALETTE.paper,
    paddingLeft: () => 10,
    paddingRight: () => 6,
    paddingTop: () => 7,
    paddingBottom: () => 7,
  };
  const widths = cards.map(() => `${100 / cards.length}%`);
  return { table: { widths, body: [cards] }, layout, marginBottom: 6, unbreakable: true };
}

export function buildNotice(text: string, tone: Tone): Content {
  return buildCards([{ stack: [buildToneText(text, tone)], fillColor: tones[tone].tint }]);
}

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

export function buildFigures(figures: Figure[]): Content {
  return buildCards(
    figures.map(({ label, value, tone }) => ({
      fillColor: LIGHT_PALETTE.background,
      stack: [
        { text: label, ...SMALL_TEXT },
        {
          text: value,
          fontSize: 16,
          bold: true,
          color: tone ? tones[tone].text : LIGHT_PALETTE.text,
        },
      ],
    })),
  );
}

export function buildHashCard(label: string, hash: string): Content {
  const stack = [{ text: label, ...SMALL_TEXT }, hash];
  return {
    marginTop: SECTION_GAP_PT,
    stack: [buildCards([{ stack, fillColor: LIGHT_PALETTE.background }])],
  };
}

/** Returns a table row in which `stack` spans all `columnCount` columns. */
export function buildSpanningRow(
  columnCount: number,
  stack: Content[],
  fillColor?: string,
): TableCell[] {
  return [
    { stack, colSpan: columnCount, fillColor },
    ...Array.from({ length: columnCount - 1 }, () => ({})),
  ];
}

interface TableOptions {
  title: string;
  /** Percentages, because a long word would widen a `*` column beyond the page. */
  widths: number[];
  headers?: string[];
  rows: TableCell[][];
}

/** The title and headers repeat on every page. A table without rows is left out. */
export function buildTable({ title, widths, headers, rows }: TableOptions): Content {
  if (rows.length === 0) {
    return [];
  }
  const headerRows = [
    buildSpanningRow(widths.length, [{ ...buildHeading(title), marginLeft: -4 }]),
  ];
  if (headers) {
    headerRows.push(headers.map(text => ({ text, ...SMALL_TEXT, bold: true })));
  }
  return {
    marginTop: SECTION_GAP_PT,
    table: {
      widths: widths.map(width => `${width}%`),
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [...headerRows, ...rows],
    },
    layout: {
      hLineWidth: index => (index === 0 ? 0 : 0.5),
      hLineColor: index => (index === 1 ? LIGHT_PALETTE.text : border),
      vLineWidth: () => 0,
      paddingTop: () => 4,
      paddingBottom: () => 4,
    },
  };
}
