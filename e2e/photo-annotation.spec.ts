import { buildTemplateContent } from '@rondel/domain/testing';
import { inflateSync } from 'node:zlib';
import { BuilderPage } from './support/builderPage';
import { expect, test } from './support/fixtures';
import { signForm } from './support/formScreens';
import { buildJpeg, drawMark, getThumbnails, pickFromGallery } from './support/photoScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReport, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

const MARK_SELECTOR = 'path[stroke="#FF2D20"]';
/** The command that sets the stroke colour to #FF2D20. */
const PDF_MARK_COLOR_PATTERN = /1 0\.176\d* 0\.125\d* SCN/;

// unpdf cannot list a page's images or paths on Node 20.
function listImageAspectRatios(pdf: string) {
  return [...pdf.matchAll(/\/Width (\d+)\s+\/Height (\d+)/g)].map(([, width, height]) =>
    (Number(width) / Number(height)).toFixed(2),
  );
}

function readDrawingCommands(pdf: string) {
  return [...pdf.matchAll(/\/FlateDecode\s+>>\s+stream\n(.*?)\nendstream/gs)]
    .map(([, stream]) => inflateSync(Buffer.from(stream!, 'latin1')).toString('latin1'))
    .join('\n');
}

test('shows an upright, marked-up photo on the phone, in the console and in the report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const { operator, project, templateId } = await organisation.createTeam(buildTemplateContent());
  const builder = new BuilderPage(consolePage);
  await builder.openTemplate(templateId);
  await builder.chooseOption('Answer type', 'Photo');
  await builder.publish();
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await pickFromGallery(phone, [await buildJpeg({ width: 4000, height: 3000, orientation: 6 })]);

  await getThumbnails(phone).click();
  await phone.getButton('Mark up').click();
  await drawMark(phone, 'Draw', [
    [0.2, 0.2],
    [0.5, 0.1],
    [0.8, 0.2],
  ]);
  await drawMark(phone, 'Arrow', [
    [0.2, 0.9],
    [0.5, 0.5],
  ]);
  await drawMark(phone, 'Arrow', [
    [0.8, 0.9],
    [0.6, 0.5],
  ]);
  await phone.getButton('Undo').click();
  await phone.getButton('Save').click();
  await phone.getButton('Close').click();
  await expect(getThumbnails(phone).locator(MARK_SELECTOR)).toHaveCount(2);
  await signForm(phone);
  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);

  await openConsoleForm(consolePage, 'Pump inspection');
  const consoleMarkup = consolePage.locator('svg[viewBox="0 0 1200 1600"]').first();
  await expect(consoleMarkup.locator(MARK_SELECTOR)).toHaveAttribute(
    'd',
    /^M240 320Q.*M240 1440L600 800/,
  );

  const report = Buffer.from(await downloadReport(consolePage)).toString('latin1');
  expect(listImageAspectRatios(report)).toContain('0.75');
  expect(readDrawingCommands(report)).toMatch(PDF_MARK_COLOR_PATTERN);
});
