import { isSignatureAnswer, listValueMediaIds, type OptionalAnswer } from '@rondel/domain';
import { z } from 'zod';

export const answerContentShape = {
  value: z
    .union([z.string(), z.number()])
    .nullable()
    .describe(
      'Text, a number, `yes`, `no`, `na`, an option, a `YYYY-MM-DD` date, or the name in a signature field. Null when unanswered, and for photo and nested fields.',
    ),
  mediaUrls: z.array(z.string()).describe('The paths of the photos or of the drawn signature.'),
};
type AnswerContent = z.infer<z.ZodObject<typeof answerContentShape>>;

export function getMediaUrl(mediaId: string): string {
  return `/v1/media/${mediaId}`;
}

export function buildAnswerContent(answer: OptionalAnswer): AnswerContent {
  const mediaUrls = listValueMediaIds(answer).map(getMediaUrl);
  if (isSignatureAnswer(answer)) {
    return { value: answer.name, mediaUrls };
  }
  return { value: Array.isArray(answer) ? null : (answer ?? null), mediaUrls };
}
