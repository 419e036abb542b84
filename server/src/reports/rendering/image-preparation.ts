import { LIGHT_PALETTE } from '@rondel/domain';
import { hash } from 'node:crypto';
import sharp from 'sharp';
import type { ImageTask, ReportImage } from '../report-data.js';

/** About 290 dpi at a photo's printed size. */
const MAX_EDGE_PX = 640;
const JPEG_QUALITY = 80;

// Each file is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

async function prepareImage({ content, sha256 }: ImageTask): Promise<ReportImage | null> {
  if (!content || hash('sha256', content) !== sha256) {
    return null;
  }
  try {
    const { data, info } = await sharp(content, { autoOrient: true, failOn: 'error' })
      .resize(MAX_EDGE_PX, MAX_EDGE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
        kernel: 'linear',
      })
      .flatten({ background: LIGHT_PALETTE.paper })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    const dataUrl = `data:image/jpeg;base64,${data.toString('base64')}`;
    return { dataUrl, width: info.width, height: info.height };
  } catch {
    // The file was already corrupt when it was uploaded. The report prints a placeholder for it.
    return null;
  }
}

export function prepareImages(tasks: ImageTask[]): Promise<(ReportImage | null)[]> {
  return Promise.all(tasks.map(prepareImage));
}
