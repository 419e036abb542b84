export const en = {
  title: 'History',
  kept: 'Kept',
  notKept: 'Not kept',
  changedFromTo: '{{label}}: changed from {{oldText}} to {{newText}}',
  removedPhotos: 'Removed',
  unknownField: 'Answer',
  afterAccessLoss: 'Received after this person had left the project',
  showAllChanges: 'Show all {{changeCount}} changes',
  openCorrection: 'Open the correction',
  emptyTitle: 'No history on this phone yet',
  emptyMessage: 'History downloads after your forms and actions. Pull down to sync.',
};

export const fr: typeof en = {
  title: 'Historique',
  kept: 'Retenue',
  notKept: 'Non retenue',
  changedFromTo: '{{label}}\u00A0: {{oldText}} remplacé par {{newText}}',
  removedPhotos: 'Retiré',
  unknownField: 'Réponse',
  afterAccessLoss: 'Reçu après que cette personne a quitté le projet',
  showAllChanges: 'Afficher les {{changeCount}} modifications',
  openCorrection: 'Ouvrir la correction',
  emptyTitle: 'Pas encore d’historique sur ce téléphone',
  emptyMessage:
    'L’historique se télécharge après vos formulaires et vos actions. Tirez vers le bas pour synchroniser.',
};
