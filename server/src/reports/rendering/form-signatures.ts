import type { FormOutline, Signature } from '@rondel/domain';
import type { Column, Content } from 'pdfmake/interfaces.js';
import { hashSignedContent } from '../../records/hashes.js';
import { buildCaptioned, buildHashCard, buildSection, SMALL_TEXT } from './blocks.js';
import { buildSignatureImage } from './image-blocks.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

function buildSignature(context: RenderContext, signature: Signature, imageWidth: number): Column {
  const { strings, formatDateTime } = context;
  const signer = [
    { text: strings.signatureRoles[signature.role], ...SMALL_TEXT },
    buildCaptioned(
      buildText(signature.userName, { bold: true }),
      strings.roles[signature.userRole],
      formatDateTime(signature.signedAt),
    ),
  ];
  return {
    width: '50%',
    columnGap: 8,
    columns: [
      { width: imageWidth, stack: [buildSignatureImage(context, signature.mediaId, imageWidth)] },
      signer,
    ],
  };
}

export function buildSignatureSection(context: RenderContext, form: FormOutline): Content {
  if (form.signatures.length === 0) {
    return [];
  }
  return buildSection(context.strings.signatures, [
    { columns: form.signatures.map(signature => buildSignature(context, signature, 112)) },
    buildHashCard(context.strings.formHash, hashSignedContent(form.submission)),
  ]);
}

export function buildNestedSignatures(context: RenderContext, form: FormOutline): Content[] {
  return [
    { columns: form.signatures.map(signature => buildSignature(context, signature, 64)) },
    { text: `SHA-256 ${hashSignedContent(form.submission)}`, ...SMALL_TEXT, marginTop: 2 },
  ];
}
