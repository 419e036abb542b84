import { type FieldType, normalizeSearchText } from '@rondel/domain';

/** A blank to write in, and the unit after it: `Pressure: ____ bar`. */
const BLANK_PATTERN = /^(.+?) ?:? ?(?:_{3,}|\.{4,}|…{2,})[_.…/ ]*([^\s_:]{1,8})?$/;
const PRINTED_ANSWERS_PATTERN =
  /[\s:(☐□–-]+(?:yes|oui|y|ok)[\s/☐□]+(?:no|non|n|nok)(?:[\s/☐□]+n\/?a)?[\s)☐□]*$/i;
const COMMENTS_PATTERN = /^(comments?|remarks?|notes?|observations?|commentaires?|remarques?)$/;
const IDENTITY_PATTERN =
  /^(name|nom|inspector|inspecteur|operator|operateur|location|lieu)$|\b(name|no|number|by|par)$/;

export interface LabelHints {
  /** Without its blank, trailing colon or printed answers. */
  label: string;
  type?: FieldType;
  unit?: string;
  isOptional?: boolean;
  /** The label ends in a colon and says no more, so it may equally introduce a section. */
  mayBeHeading?: boolean;
}

function findPromptType(text: string): FieldType | undefined {
  if (/\b(signature|signed|visa)\b/.test(text)) {
    return 'signature';
  }
  if (/\bdate\b/.test(text)) {
    return 'date';
  }
  return IDENTITY_PATTERN.test(text) ? 'text' : undefined;
}

/** Reads what a paper form's wording says about the answer that it expects. */
export function readLabelHints(text: string): LabelHints {
  if (PRINTED_ANSWERS_PATTERN.test(text)) {
    return { label: text.replace(PRINTED_ANSWERS_PATTERN, '') || text, type: 'ternary' };
  }
  const [, labelBeforeBlank, unit] = BLANK_PATTERN.exec(text) ?? [];
  const label = labelBeforeBlank ?? text.replace(/(?<=\S) ?:$/, '');
  const normalizedLabel = normalizeSearchText(label);
  if (unit) {
    return { label, type: 'number', unit };
  }
  if (COMMENTS_PATTERN.test(normalizedLabel)) {
    return { label, type: 'text', isOptional: true };
  }
  if (/^photos?($| (of|de|du|des)\b[^?]*$)/.test(normalizedLabel)) {
    return { label, type: 'photo' };
  }
  if (label === text) {
    return {
      label,
      type: /^(date|signature|name|nom)$/.test(normalizedLabel)
        ? findPromptType(normalizedLabel)
        : undefined,
    };
  }
  const type = findPromptType(normalizedLabel);
  return { label, type: type ?? 'text', mayBeHeading: !type && !labelBeforeBlank };
}
