// The entry point of the threads that `ReportRenderer` starts.
import pdfmake from 'pdfmake';
import type { RenderTask } from '../report-data.js';
import { buildDashboardReport } from './dashboard-report.js';
import { FONT_PATHS, FONTS } from './fonts.js';
import { buildFormReport } from './form-report.js';
import { buildDocument, type ReportBody } from './page-layout.js';
import { buildProjectReport } from './project-report.js';
import { createRenderContext, type RenderContext } from './render-context.js';

export { prepareImages } from './image-preparation.js';

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_PATHS.includes(path));

function buildBody(context: RenderContext): ReportBody {
  const { data } = context;
  switch (data.kind) {
    case 'form':
      return buildFormReport(context, data);
    case 'project':
      return buildProjectReport(context, data);
    case 'dashboard':
      return buildDashboardReport(context, data);
  }
}

export function renderPdf(task: RenderTask): Promise<Uint8Array> {
  const context = createRenderContext(task);
  return pdfmake.createPdf(buildDocument(context, buildBody(context))).getBuffer();
}
