export const en = {
  export: 'Export',
  scope_one: 'The {{count, number}} result in this list',
  scope_other: 'All {{count, number}} results in this list',
  formats: { xlsx: 'Excel workbook', csv: 'CSV file', zip: 'ZIP of CSV files' },
  hints: {
    xlsx: 'Ready to sort, filter and chart',
    csv: 'One table, for other software',
    zip: 'A file for each template, with nested forms',
  },
};

export const fr: typeof en = {
  export: 'Exporter',
  scope_one: '{{count, number}} résultat dans cette liste',
  scope_other: 'Les {{count, number}} résultats de cette liste',
  formats: { xlsx: 'Classeur Excel', csv: 'Fichier CSV', zip: 'ZIP de fichiers CSV' },
  hints: {
    xlsx: 'Prêt à trier, filtrer et analyser',
    csv: 'Un seul tableau, pour d’autres logiciels',
    zip: 'Un fichier par modèle, sous-formulaires inclus',
  },
};
