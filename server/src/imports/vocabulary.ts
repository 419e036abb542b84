import { type FieldType, normalizeSearchText, type TernaryValue } from '@rondel/domain';
import type { ColumnRole } from './imports.schemas.js';

// The English and French words that checklists use. Patterns match the output of `normalizeKeyword`.

type Vocabulary<Meaning> = [Meaning, RegExp][];

const COLUMN_HEADINGS: Vocabulary<ColumnRole> = [
  [
    'label',
    /^(inspection|check|checklist|audit|control|safety)?(item|question|point|check|task)s?(to(be)?(check|inspect|verify)(ed)?|text|description|name)?$/,
  ],
  [
    'label',
    /^((field)?label|field(name)?|description|activity|requirement|parameter|characteristic|whattocheck)s?$/,
  ],
  [
    'label',
    /^(libelle|intitule|designation|controle|verification|tache|operation|champ|parametre|caracteristique|exigence)s?$/,
  ],
  [
    'label',
    /^(point|element)s?(de(controle|verification)|a(controler|verifier|inspecter)|controles?)?$/,
  ],
  [
    'section',
    /^(section(name|title)?|category|categorie|group|groupe|area|zone|theme|topic|rubrique|chapter|chapitre|famille)s?$/,
  ],
  [
    'type',
    /^((answer|field|response|question|input|data)?type|typede(reponse|champ|question|saisie)|format)$/,
  ],
  ['required', /^((is)?required|mandatory|obligatoire|requis)$/],
  [
    'helpText',
    /^(help(text)?|hint|guidance|instruction|method|(acceptance)?criteria|aide|consigne|methode|critere)s?$/,
  ],
  [
    'options',
    /^((answer)?options|choices|possible(answers|values)|choix|(valeurs|reponses|choix)possibles)$/,
  ],
  ['unit', /^(units?(ofmeasure)?|uom|unites?(demesure)?)$/],
  [
    'lowerTolerance',
    /^(tol|tolerance|limite?|seuil|valeur)?(min|mini|minimum|minimale?|low|lower|inf|inferieure?|bas|basse|lsl)(tol|tolerance|limit|value)?$/,
  ],
  [
    'upperTolerance',
    /^(tol|tolerance|limite?|seuil|valeur)?(max|maxi|maximum|maximale?|high|upper|sup|superieure?|haute?|usl)(tol|tolerance|limit|value)?$/,
  ],
  [
    'tolerance',
    /^(tol|tolerance|limite?|seuil|(acceptable|normal)?range|spec|specification|plage(admissible)?)s?$/,
  ],
  ['nominal', /^((nominal|target)(value)?|(valeur)?(nominale|cible))$/],
  ['failingValue', /^(failing(answer|value)|failsif|reponsenonconforme|nonconformesi)$/],
  ['actionTitle', /^((corrective)?action(title|iffailed)?|actions?correctives?)$/],
  [
    'answer',
    /^(answer|response|result|status|reponse|resultat|statut|etat|conformite|done|checked|fait)s?$/,
  ],
  [
    'reading',
    /^(reading|measurement|(measured|actual)?value|actual|mesure|releve|valeur(mesuree|relevee)?)s?$/,
  ],
  ['numbering', /^((item|step|s|sr|sl)(no|number)|nr|num|number|numero|ref|id|step|etape|index)$/],
  ['ignored', /^(comment|remark|note|observation|initial|commentaire|remarque|visa)s?$/],
];

const FIELD_TYPE_NAMES: Vocabulary<FieldType> = [
  [
    'ternary',
    /^((yesno|yn|ouinon|on|oknok|okko|oknotok|passfail|cnc|conformenonconforme)(na|so)?|ternary|threeway|bool|boolean|booleen|check|checkbox|caseacocher)$/,
  ],
  [
    'number',
    /^(number|numeric|integer|decimal|reading|measurement|nombre|numerique|entier|mesure|releve)$/,
  ],
  ['text', /^((free|long|short)?text|string|comments?|texte(libre)?|commentaires?)$/],
  [
    'choice',
    /^((single)?choice|select|selectone|list|dropdown|choix(unique)?|liste(deroulante)?)$/,
  ],
  ['date', /^date$/],
  ['photo', /^(photo|image|picture)s?$/],
  ['signature', /^(signature|visa)$/],
];

const TERNARY_WORDS: Vocabulary<TernaryValue> = [
  ['yes', /^(yes|y|oui|o|ok|pass|compliant|satisfactory|conforme)$/],
  [
    'no',
    /^(no|n|non|nok|notok|ko|fail|defect|defective|noncompliant|unsatisfactory|nonconforme|nc)$/,
  ],
  ['na', /^(na|notapplicable|nonapplicable|so|sansobjet)$/],
];

const BOOLEAN_WORDS: Vocabulary<boolean> = [
  [true, /^(yes|y|oui|o|x|true|t|vrai|v|on|required|mandatory|obligatoire|requis)$/],
  [false, /^(no|n|non|false|f|faux|off|optional|facultatif|optionnel)$/],
];

const BOOLEAN_SYMBOLS: Vocabulary<boolean> = [
  [true, /^(1([.,]0+)?|[*✓✔☑☒])$/],
  [false, /^(0([.,]0+)?|[-–—☐]|)$/],
];

/** Removes case, accents, spacing, punctuation and a trailing remark in brackets. */
export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text)
    .replace(/(?<=.)[([][^([]*[)\]]$/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findMeaning<Meaning>(
  vocabulary: Vocabulary<Meaning>,
  keyword: string,
): Meaning | undefined {
  return vocabulary.find(([, pattern]) => pattern.test(keyword))?.[0];
}

export function parseFieldType(text: string): FieldType | undefined {
  return findMeaning(FIELD_TYPE_NAMES, normalizeKeyword(text));
}

export function parseTernaryWord(text: string): TernaryValue | undefined {
  return findMeaning(TERNARY_WORDS, normalizeKeyword(text));
}

/** Blank text is false. */
export function parseBoolean(text: string): boolean | undefined {
  return findMeaning(BOOLEAN_SYMBOLS, text) ?? findMeaning(BOOLEAN_WORDS, normalizeKeyword(text));
}

export function parseColumnHeading(text: string): ColumnRole | undefined {
  const role = findMeaning(COLUMN_HEADINGS, normalizeKeyword(text.replace('#', 'number')));
  return (
    role ?? (parseTernaryWord(text) || parseFieldType(text) === 'ternary' ? 'answer' : undefined)
  );
}

/** True for Yes and No in any order and spelling, with or without N/A. */
export function isTernaryList(options: string[]): boolean {
  const values = options.map(option => parseTernaryWord(option) ?? 'other').sort();
  return ['no,yes', 'na,no,yes'].includes(values.join());
}
