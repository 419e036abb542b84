import { ensureContrast, LIGHT_PALETTE } from '@rondel/domain';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { buildHorizontalRule, CONTENT_WIDTH_PT, SMALL_TEXT } from './blocks.js';
import { DEFAULT_FONT_NAME } from './fonts.js';
import type { RenderContext } from './render-context.js';
import { buildText, splitTextRuns } from './text-runs.js';

const SIDE_MARGIN_PT = 40;
const LOGO_HEIGHT_PT = 26;
const MAX_LOGO_WIDTH_PT = 100;
const PAGE_LABEL_WIDTH_PT = 80;
const NAME_FONT_SIZE_PT = 11;
const MIN_NAME_WIDTH_PT = 140;
const LINE_HEIGHT_EM = 1.4;
/** Wider than each font's average, so that an estimated height is never too small. */
const CHARACTER_WIDTHS_EM = { defaultFont: 0.65, fallbackFont: 1.2 };

const RONDEL_MARK = `<svg viewBox="0 0 64 64"><rect width="64" height="64" rx="16" fill="#B20000"/>
  <path d="M49 31v10.8L32 51.6 15 41.8V22.2L32 12.4l8 4.6M24.5 31.5l6.5 6.5L49.5 19" fill="none"
    stroke="#fff" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

export interface ReportBody {
  /** Identifies the report in its metadata and on every page. */
  title: string;
  watermark?: string;
  content: Content[];
}

function estimateWidth(line: string, fontSize: number): number {
  const { defaultFont, fallbackFont } = CHARACTER_WIDTHS_EM;
  return splitTextRuns(line).reduce(
    (width, { text, font }) =>
      width + text.length * fontSize * (font === DEFAULT_FONT_NAME ? defaultFont : fallbackFont),
    0,
  );
}

/** pdfmake clips a header or footer to the page margin, so the margin has to fit the text. */
function estimateHeight(text: string, width: number, fontSize = SMALL_TEXT.fontSize): number {
  const lines = text === '' ? [] : text.split('\n');
  const countRows = (line: string): number =>
    Math.max(1, Math.ceil(estimateWidth(line, fontSize) / width));
  return lines.reduce((height, line) => height + countRows(line) * fontSize * LINE_HEIGHT_EM, 0);
}

function buildLogo({ branding: { logoMediaId }, images }: RenderContext): Column {
  const logo = logoMediaId && images.get(logoMediaId);
  if (!logo) {
    return { svg: RONDEL_MARK, width: LOGO_HEIGHT_PT, height: LOGO_HEIGHT_PT };
  }
  const width = Math.min(MAX_LOGO_WIDTH_PT, (LOGO_HEIGHT_PT * logo.width) / logo.height);
  return { image: logoMediaId, width };
}

function buildHeader(context: RenderContext): Content {
  const { name, primaryColor, reportHeader } = context.branding;
  const color = ensureContrast(primaryColor, LIGHT_PALETTE.paper);
  return {
    margin: [SIDE_MARGIN_PT, 28, SIDE_MARGIN_PT, 0],
    stack: [
      {
        columnGap: 8,
        marginBottom: 8,
        columns: [
          buildLogo(context),
          buildText(name, { bold: true, fontSize: NAME_FONT_SIZE_PT, color, marginTop: 5 }),
          {
            ...buildText(reportHeader, { ...SMALL_TEXT, alignment: 'right', marginTop: 8 }),
            width: CONTENT_WIDTH_PT / 2,
          },
        ],
      },
      buildHorizontalRule(color, 1.5),
    ],
  };
}

function buildFooter(context: RenderContext, title: string, pageLabel: string): Content {
  const { branding, strings, data, generatedAt, formatDateTime } = context;
  return {
    ...SMALL_TEXT,
    margin: [SIDE_MARGIN_PT, 10, SIDE_MARGIN_PT, 0],
    stack: [
      buildHorizontalRule(LIGHT_PALETTE.border, 0.5),
      {
        marginTop: 5,
        columns: [
          buildText(title, { bold: true }),
          { text: pageLabel, width: PAGE_LABEL_WIDTH_PT, alignment: 'right' },
        ],
      },
      branding.reportFooter ? buildText(branding.reportFooter) : [],
      strings.formatGenerated(formatDateTime(generatedAt), data.timeZone),
    ],
  };
}

export function buildDocument(context: RenderContext, body: ReportBody): TDocumentDefinitions {
  const { branding, images, strings } = context;
  const headerHeight = Math.max(
    estimateHeight(branding.name, MIN_NAME_WIDTH_PT, NAME_FONT_SIZE_PT),
    estimateHeight(branding.reportHeader, CONTENT_WIDTH_PT / 2),
  );
  const footerHeight =
    estimateHeight(body.title, CONTENT_WIDTH_PT - PAGE_LABEL_WIDTH_PT) +
    estimateHeight(branding.reportFooter, CONTENT_WIDTH_PT);
  return {
    info: { title: body.title, author: branding.name, creator: 'Rondel' },
    language: context.locale,
    pageSize: 'A4',
    pageMargins: [
      SIDE_MARGIN_PT,
      Math.max(80, 58 + headerHeight),
      SIDE_MARGIN_PT,
      50 + footerHeight,
    ],
    defaultStyle: { font: DEFAULT_FONT_NAME, fontSize: 9, color: LIGHT_PALETTE.text },
    images: Object.fromEntries(
      [...images].flatMap(([id, image]) => (image ? [[id, image.dataUrl]] : [])),
    ),
    watermark: body.watermark && { text: body.watermark.toUpperCase(), opacity: 0.07, bold: true },
    header: () => buildHeader(context),
    footer: (page, pageCount) =>
      buildFooter(context, body.title, strings.formatPage(page, pageCount)),
    content: body.content,
  };
}
