import { getMarkupLayers, LIGHT_PALETTE, type Photo } from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import { SMALL_TEXT } from './blocks.js';
import type { RenderContext } from './render-context.js';

interface Size {
  width: number;
  height: number;
}

function fitSize({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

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

/** Fits `photo` into a square of `edge` points and draws its mark-up over it. */
export function buildPhoto(context: RenderContext, photo: Photo, edge: number): Content {
  const { mediaId, markupPaths = [] } = photo;
  const image = context.images.get(mediaId);
  if (!image) {
    return buildPlaceholder(context, mediaId, { width: edge, height: edge * 0.72 });
  }
  const size = fitSize(image, { width: edge, height: edge });
  const markup = { svg: buildMarkupSvg(photo, markupPaths), ...size, marginTop: -size.height };
  return [{ image: mediaId, ...size }, markupPaths.length > 0 ? markup : []];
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
