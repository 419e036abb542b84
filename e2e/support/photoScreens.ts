import { expect } from '@playwright/test';
import sharp from 'sharp';
import type { Phone } from './Phone';

export function buildJpeg({ width = 400, height = 300, orientation = 1 } = {}) {
  return sharp('dev/preview/adapters/cameraScene.svg')
    .resize(width, height)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function getThumbnails(phone: Phone) {
  return phone.getButton(/^Photo \d+ of \d+$/);
}

export async function takePhoto(phone: Phone) {
  await phone.getButton('Take photo').click();
  await phone.getButton('Shutter').click();
  await phone.getButton('Use photo').click();
}

export async function pickFromGallery(phone: Phone, jpegs: Buffer[]) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Gallery').click();
  await (
    await chooser
  ).setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Drags through `points`, which are fractions of the photo's width and height. */
export async function drawMark(phone: Phone, tool: 'Draw' | 'Arrow', points: [number, number][]) {
  const { mouse } = phone.page;
  const toolButton = phone.screen.getByRole('radio', { name: tool });
  await toolButton.click();
  await expect(toolButton).toBeChecked();
  const box = (await phone.screen.getByRole('img', { name: 'Drawing area' }).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 });
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
