import { fitSize, getMarkupLayers, LIGHT_PALETTE, type Photo, type Size } from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import { SMALL_TEXT } from './blocks.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

const PHOTOS_PER_LINE = 3;
const PHOTO_EDGE_PT = 158;

function buildPlaceholder(
  { images, strings }: RenderContext,
  mediaId: string,
  size: Size,
): Content {
  const text = images.has(mediaId) ? strings.imageUnavailable : strings.imagePending;
  const cell = { text, ...SMALL_TEXT, fillColor: LIGHT_PALETTE.fill };
  return {
    layout: 'noBorders',
    table: {
      widths: [size.width],
      heights: [size.height],
      body: [[{ ...cell, alignment: 'center', marginTop: size.height / 2 - 6 }]],
    },
  };
}

/** `photoSchema` admits only path commands and numbers, so the paths need no escaping. */
function buildMarkupSvg(photo: Photo, paths: string[]): string {
  const layers = getMarkupLayers(photo).map(
    ({ color, width }) =>
      `<path d="${paths.join(' ')}" stroke="${color}" stroke-width="${width}"/>`,
  );
  return `<svg viewBox="0 0 ${photo.width} ${photo.height}" preserveAspectRatio="none">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${layers.join('')}</g></svg>`;
}

/** Draws the mark-up over the image. */
function buildPhoto(context: RenderContext, photo: Photo): Content {
  const box = { width: PHOTO_EDGE_PT, height: PHOTO_EDGE_PT };
  const { mediaId, markupPaths = [] } = photo;
  const image = context.images.get(mediaId);
  if (!image) {
    return buildPlaceholder(context, mediaId, fitSize(photo, box));
  }
  const size = fitSize(image, box);
  const markup = { svg: buildMarkupSvg(photo, markupPaths), ...size, marginTop: -size.height };
  return [{ image: mediaId, ...size }, markupPaths.length > 0 ? markup : []];
}

/** Returns the content of one table row for each line of photos. The first carries `label`. */
export function buildPhotoLines(
  context: RenderContext,
  label: string,
  photos: Photo[],
): Content[][] {
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_LINE) }, (_, index) => {
    const columns = photos
      .slice(index * PHOTOS_PER_LINE, (index + 1) * PHOTOS_PER_LINE)
      .map(photo => ({ width: PHOTO_EDGE_PT, stack: [buildPhoto(context, photo)] }));
    return [
      index === 0 ? buildText(label, { marginBottom: 4 }) : [],
      { columns, columnGap: 6, marginBottom: 2 },
    ];
  });
}

export function buildSignatureImage(
  context: RenderContext,
  mediaId: string,
  width: number,
): Content {
  const box = { width, height: width / 2 };
  const image = context.images.get(mediaId);
  return image
    ? { image: mediaId, ...fitSize(image, box) }
    : buildPlaceholder(context, mediaId, box);
}
