export const en = {
  title: 'Import checklists',
  description:
    'Bring in the checklists that you already use. You review each one before anything is saved.',
  downloadSample: 'Sample workbook',
  sampleFileName: 'Rondel sample checklist.xlsx',
  upload: {
    title: 'From files',
    prompt: 'Drop your checklists here',
    formats:
      'Excel (XLSX), Word (DOCX), CSV or XLSForm, up to {{megabytes}} MB and {{rowCount, number}} rows each.',
    choose: 'Choose files',
  },
  paste: {
    title: 'From text',
    label: 'Checklist text',
    placeholder:
      'Paste a list, or cells copied from a spreadsheet:\n\nLadder inspection\n\nStructure:\n- Rungs are secure\n- Feet are not worn\n\nLabels:\n- The load rating is legible',
    submit: 'Review text',
    fileName: 'Pasted checklist',
  },
  formats: {
    title: 'What Rondel reads',
    spreadsheet: {
      title: 'Excel and CSV',
      description:
        'A title, section rows and Yes / No / N/A columns, with English or French headings. Each sheet becomes a template, and tolerances become action rules.',
    },
    word: {
      title: 'Word and text',
      description: 'Tables, and bulleted or numbered lists. Headings become sections.',
    },
    xlsform: {
      title: 'XLSForm',
      description:
        'Groups become sections, repeats become nested forms, and simple “relevant” expressions become conditions.',
    },
  },
  reviewTitle: 'Review the import',
  fileNumber: 'File {{fileNumber}} of {{fileCount}}',
  skipFile: 'Skip this file',
  startAgain: 'Start again',
  create_one: 'Create template',
  create_other: 'Create {{count}} templates',
  created_one: 'The template is created as a draft.',
  created_other: '{{count}} templates are created as drafts.',
  templateName: 'Template name',
  nestedTemplateName: 'Nested template name',
  selectAll: 'Select all ({{count, number}})',
  selectedCount: 'Selected: {{count, number}}',
  removeFields: 'Leave out the selected fields',
  failingTags: { yes: 'Yes fails', none: 'Never fails' },
  noFieldsTitle: 'No questions to import',
  noFieldsMessage: 'Set one column to “Question”, or start again with another file.',
  rule: {
    open: 'Action rule',
    title_one: 'Action rule for {{count}} check',
    title_other: 'Action rule for {{count, number}} checks',
    message:
      'Signing creates an action for each selected Yes / No check that has its failing answer. This replaces any rule on that answer.',
    prefix: 'Action title starts with',
    defaultPrefix: 'Fix:',
    example: 'For example, “{{title}}”',
    submit: 'Apply rule',
  },
  reread: {
    title: 'Read the file again?',
    message: 'The names and fields that you changed on this screen go back to what the file says.',
    confirmLabel: 'Read again',
  },
  columnsTitle: 'Columns',
  columnsDescription: 'Correct any column that was misread.',
  table: 'Table',
  column: 'Column {{position}}',
  row: 'Row {{row}}',
  roles: {
    label: 'Question',
    section: 'Section',
    type: 'Answer type',
    required: 'Required',
    helpText: 'Help text',
    options: 'Options',
    unit: 'Unit',
    lowerTolerance: 'Lower tolerance',
    upperTolerance: 'Upper tolerance',
    tolerance: 'Tolerance range',
    nominal: 'Nominal value',
    failingValue: 'Failing answer',
    actionTitle: 'Action',
    answer: 'Tick box',
    reading: 'Reading',
    numbering: 'Row number',
    ignored: 'Not imported',
  },
  warningsTitle: 'To check',
  noWarnings: 'Nothing left out',
  showMore: 'Show more',
  decimalSeparator: {
    label: 'How does this file write decimals?',
    point: 'Point (2.5)',
    comma: 'Comma (2,5)',
  },
  warnings: {
    row_skipped: 'Not imported: this is neither a question nor a section.',
    cell_ignored: 'This cell was not imported.',
    column_ignored: 'This column was not imported.',
    image_skipped: 'A picture here was not imported.',
    no_header: 'No column headings were recognised. Check the columns.',
    no_questions: 'No questions were imported from here.',
    section_assumed: 'This looks like a heading, so it became a section.',
    unknown_type: 'This answer type is unknown. Check the one that was chosen.',
    missing_options: 'This choice has no options. Add them in the builder.',
    invalid_tolerance: 'This tolerance could not be read, so it has no action rule.',
    ambiguous_number: 'This could be thousands or decimals. Choose above to create its rule.',
    possible_percentage:
      'If the cell shows a percentage, multiply the rule’s value by 100 in the builder.',
    content_truncated: 'This was too long and has been shortened.',
    unsupported_type: 'Not imported: Rondel has no such answer type.',
    approximated_type: 'Imported as the nearest answer type. Check that it suits.',
    unsupported_expression: 'This expression is not supported and has no effect.',
    unbalanced_group: 'This has no matching “begin” or “end”. Check the sections.',
    repeat_too_deep: 'This repeat is nested too deeply, so it became a section.',
  },
  refused: 'This file cannot be imported',
  errors: {
    empty_file: 'It has no text.',
    unsupported_format: 'Save it as XLSX, DOCX or CSV UTF-8, or paste its text.',
    damaged_file:
      'It is damaged or protected by a password. Open it, save an unprotected copy and import that.',
    not_utf8: 'Its text is not in UTF-8. Save it as “CSV UTF-8” or as XLSX, then import it again.',
    unclosed_quote:
      'Row {{row}} has a misplaced quotation mark. Correct it, or save the file as XLSX.',
    too_big: 'It is larger than {{megabytes}} MB. Remove its pictures or split it.',
    unpacked_too_large:
      'Its content is larger than {{unpackedMegabytes}} MB once unpacked. Remove unused sheets or split it.',
    too_many_rows: 'It has more than {{rowCount, number}} rows. Split it into smaller files.',
    too_many_columns:
      'It has more than {{columnCount}} columns. Remove those that you do not need.',
    too_many_sections:
      'A checklist has more than {{sectionCount, number}} sections. Split it into smaller files.',
    too_many_templates:
      'It has more than {{templateCount}} checklists. Split it into smaller files.',
    too_complex:
      'It has too many cells to read. Copy the checklist into a new file and import that.',
  },
};

export const fr: typeof en = {
  title: 'Importer des check-lists',
  description:
    'Reprenez les check-lists que vous utilisez déjà. Vous vérifiez chacune avant tout enregistrement.',
  downloadSample: 'Classeur d’exemple',
  sampleFileName: 'Exemple de check-list Rondel.xlsx',
  upload: {
    title: 'Depuis des fichiers',
    prompt: 'Déposez vos check-lists ici',
    formats:
      'Excel (XLSX), Word (DOCX), CSV ou XLSForm, jusqu’à {{megabytes}} Mo et {{rowCount, number}} lignes par fichier.',
    choose: 'Choisir des fichiers',
  },
  paste: {
    title: 'Depuis un texte',
    label: 'Texte de la check-list',
    placeholder:
      'Collez une liste, ou des cellules copiées d’un tableur :\n\nInspection de l’échelle\n\nStructure :\n- Les barreaux sont bien fixés\n- Les patins ne sont pas usés\n\nMarquage :\n- La charge maximale est lisible',
    submit: 'Vérifier le texte',
    fileName: 'Check-list collée',
  },
  formats: {
    title: 'Ce que Rondel sait lire',
    spreadsheet: {
      title: 'Excel et CSV',
      description:
        'Un titre, des lignes de section et des colonnes Oui / Non / N/A, en français ou en anglais. Chaque feuille devient un modèle, et les tolérances des règles d’action.',
    },
    word: {
      title: 'Word et texte',
      description:
        'Les tableaux et les listes à puces ou numérotées. Les titres deviennent des sections.',
    },
    xlsform: {
      title: 'XLSForm',
      description:
        'Les groupes deviennent des sections, les répétitions des formulaires imbriqués, et les expressions « relevant » simples des conditions.',
    },
  },
  reviewTitle: 'Vérifier l’import',
  fileNumber: 'Fichier {{fileNumber}} sur {{fileCount}}',
  skipFile: 'Ignorer ce fichier',
  startAgain: 'Recommencer',
  create_one: 'Créer le modèle',
  create_other: 'Créer {{count}} modèles',
  created_one: 'Le modèle est créé en brouillon.',
  created_other: '{{count}} modèles sont créés en brouillon.',
  templateName: 'Nom du modèle',
  nestedTemplateName: 'Nom du modèle imbriqué',
  selectAll: 'Tout sélectionner ({{count, number}})',
  selectedCount: 'Sélection : {{count, number}}',
  removeFields: 'Exclure les champs sélectionnés',
  failingTags: { yes: 'Oui non conforme', none: 'Toujours conforme' },
  noFieldsTitle: 'Aucune question à importer',
  noFieldsMessage: 'Réglez une colonne sur « Question », ou recommencez avec un autre fichier.',
  rule: {
    open: 'Règle d’action',
    title_one: 'Règle d’action pour {{count}} contrôle',
    title_other: 'Règle d’action pour {{count, number}} contrôles',
    message:
      'La signature crée une action pour chaque contrôle Oui / Non sélectionné dont la réponse est non conforme. Toute règle sur cette réponse est remplacée.',
    prefix: 'Le titre de l’action commence par',
    defaultPrefix: 'Corriger :',
    example: 'Par exemple, « {{title}} »',
    submit: 'Appliquer la règle',
  },
  reread: {
    title: 'Relire le fichier ?',
    message: 'Les noms et les champs modifiés sur cet écran reviennent au contenu du fichier.',
    confirmLabel: 'Relire',
  },
  columnsTitle: 'Colonnes',
  columnsDescription: 'Corrigez les colonnes mal reconnues.',
  table: 'Tableau',
  column: 'Colonne {{position}}',
  row: 'Ligne {{row}}',
  roles: {
    label: 'Question',
    section: 'Section',
    type: 'Type de réponse',
    required: 'Obligatoire',
    helpText: 'Aide',
    options: 'Options',
    unit: 'Unité',
    lowerTolerance: 'Tolérance basse',
    upperTolerance: 'Tolérance haute',
    tolerance: 'Plage de tolérance',
    nominal: 'Valeur nominale',
    failingValue: 'Réponse non conforme',
    actionTitle: 'Action',
    answer: 'Case à cocher',
    reading: 'Relevé',
    numbering: 'Numéro de ligne',
    ignored: 'Non importée',
  },
  warningsTitle: 'À vérifier',
  noWarnings: 'Rien n’est écarté',
  showMore: 'Afficher la suite',
  decimalSeparator: {
    label: 'Comment ce fichier écrit-il les décimales ?',
    point: 'Point (2.5)',
    comma: 'Virgule (2,5)',
  },
  warnings: {
    row_skipped: 'Non importée : ce n’est ni une question ni une section.',
    cell_ignored: 'Cette cellule n’a pas été importée.',
    column_ignored: 'Cette colonne n’a pas été importée.',
    image_skipped: 'Une image à cet endroit n’a pas été importée.',
    no_header: 'Aucun en-tête de colonne n’a été reconnu. Vérifiez les colonnes.',
    no_questions: 'Aucune question n’en a été importée.',
    section_assumed: 'Cette ligne ressemble à un titre : elle est devenue une section.',
    unknown_type: 'Ce type de réponse est inconnu. Vérifiez celui qui a été retenu.',
    missing_options: 'Ce choix n’a pas d’options. Ajoutez-les dans l’éditeur.',
    invalid_tolerance: 'Cette tolérance est illisible : elle n’a pas de règle d’action.',
    ambiguous_number: 'Milliers ou décimales ? Choisissez ci-dessus pour créer sa règle.',
    possible_percentage:
      'Si la cellule affiche un pourcentage, multipliez la valeur de la règle par 100 dans l’éditeur.',
    content_truncated: 'Ce contenu trop long a été raccourci.',
    unsupported_type: 'Non importée : ce type de réponse n’existe pas dans Rondel.',
    approximated_type: 'Importée avec le type de réponse le plus proche. Vérifiez qu’il convient.',
    unsupported_expression: 'Cette expression n’est pas prise en charge et reste sans effet.',
    unbalanced_group: 'Il manque le « begin » ou le « end » correspondant. Vérifiez les sections.',
    repeat_too_deep: 'Cette répétition est trop imbriquée : elle est devenue une section.',
  },
  refused: 'Ce fichier ne peut pas être importé',
  errors: {
    empty_file: 'Il ne contient aucun texte.',
    unsupported_format: 'Enregistrez-le en XLSX, DOCX ou CSV UTF-8, ou collez son texte.',
    damaged_file:
      'Il est endommagé ou protégé par un mot de passe. Ouvrez-le, enregistrez une copie non protégée et importez-la.',
    not_utf8:
      'Son texte n’est pas en UTF-8. Enregistrez-le en « CSV UTF-8 » ou en XLSX, puis importez-le de nouveau.',
    unclosed_quote:
      'La ligne {{row}} contient un guillemet mal placé. Corrigez-la ou enregistrez le fichier en XLSX.',
    too_big: 'Il dépasse {{megabytes}} Mo. Retirez ses images ou scindez-le.',
    unpacked_too_large:
      'Une fois décompressé, il dépasse {{unpackedMegabytes}} Mo. Retirez les feuilles inutiles ou scindez-le.',
    too_many_rows:
      'Il compte plus de {{rowCount, number}} lignes. Scindez-le en plusieurs fichiers.',
    too_many_columns:
      'Il compte plus de {{columnCount}} colonnes. Retirez celles qui sont inutiles.',
    too_many_sections:
      'Une check-list compte plus de {{sectionCount, number}} sections. Scindez-la en plusieurs fichiers.',
    too_many_templates:
      'Il compte plus de {{templateCount}} check-lists. Scindez-le en plusieurs fichiers.',
    too_complex:
      'Il contient trop de cellules. Copiez la check-list dans un nouveau fichier et importez-le.',
  },
};
