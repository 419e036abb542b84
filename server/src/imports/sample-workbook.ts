import { LIGHT_PALETTE, type Locale } from '@rondel/domain';

interface Sample {
  title: string;
  headings: string[];
  rows: (string | number | null)[][];
}

const COLUMN_WIDTHS = [14, 36, 12, 12, 8, 14, 14, 22, 22, 30, 34];

// prettier-ignore
const SAMPLES: Record<Locale, Sample> = {
  en: {
    title: 'Air compressor weekly check',
    headings: ['Section', 'Question', 'Type', 'Required', 'Unit', 'Tolerance min', 'Tolerance max', 'Options', 'Failing answer', 'Action', 'Help text'],
    rows: [
      ['Safety', 'Is the belt guard in place?', 'Yes/No', 'Yes', null, null, null, null, 'No', 'Refit the belt guard'],
      ['Safety', 'Any air leaks?', 'Yes/No', 'Yes', null, null, null, null, 'Yes', 'Repair the leak', 'Listen at each coupling.'],
      ['Readings', 'Tank pressure', 'Number', 'Yes', 'bar', 6.5, 8],
      ['Readings', 'Oil level', 'Choice', 'Yes', null, null, null, 'Low; Normal; High', 'Low', 'Top up the oil'],
      ['Close-out', 'Photo of the gauge', 'Photo', 'No'],
      ['Close-out', 'Next service', 'Date', 'No'],
      ['Close-out', 'Remarks', 'Text', 'No'],
    ],
  },
  fr: {
    title: 'Contrôle hebdomadaire du compresseur',
    headings: ['Section', 'Question', 'Type', 'Obligatoire', 'Unité', 'Tolérance min', 'Tolérance max', 'Choix', 'Réponse non conforme', 'Action', 'Aide'],
    rows: [
      ['Sécurité', 'Le carter de courroie est-il en place ?', 'Oui/Non', 'Oui', null, null, null, null, 'Non', 'Remonter le carter'],
      ['Sécurité', 'Y a-t-il une fuite d’air ?', 'Oui/Non', 'Oui', null, null, null, null, 'Oui', 'Réparer la fuite', 'Écoutez à chaque raccord.'],
      ['Relevés', 'Pression de la cuve', 'Nombre', 'Oui', 'bar', 6.5, 8],
      ['Relevés', 'Niveau d’huile', 'Choix', 'Oui', null, null, null, 'Bas; Normal; Haut', 'Bas', 'Faire l’appoint d’huile'],
      ['Clôture', 'Photo du manomètre', 'Photo', 'Non'],
      ['Clôture', 'Prochain entretien', 'Date', 'Non'],
      ['Clôture', 'Remarques', 'Texte', 'Non'],
    ],
  },
};

export async function buildSampleWorkbook(locale: Locale): Promise<Buffer> {
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const { title, headings, rows } = SAMPLES[locale];
  return writeXlsxFile(
    [
      [{ value: title, fontWeight: 'bold', fontSize: 16 }],
      [],
      headings.map(value => ({
        value,
        fontWeight: 'bold' as const,
        backgroundColor: LIGHT_PALETTE.border,
      })),
      ...rows,
    ],
    { columns: COLUMN_WIDTHS.map(width => ({ width })) },
  ).toBuffer();
}
