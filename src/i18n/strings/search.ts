export const en = {
  field: 'Name, reference, equipment',
  inProject: 'Search this project',
  recent: 'Recent forms',
  results: 'Results',
  offlineNotice: 'You are offline. Only the forms on this phone are searched.',
  unreachableNotice:
    'Older forms could not be searched, only those on this phone. Tap to try again.',
  searchingHistory: 'Searching the full history',
  emptyTitle: 'No recent forms',
  emptyMessage: 'Search by form name, reference or equipment. Nested forms are included.',
};

export const fr: typeof en = {
  field: 'Nom, référence, équipement',
  inProject: 'Rechercher dans ce projet',
  recent: 'Formulaires récents',
  results: 'Résultats',
  offlineNotice: 'Vous êtes hors ligne. La recherche se limite aux formulaires de ce téléphone.',
  unreachableNotice:
    'L’historique est inaccessible\u00A0: la recherche se limite à ce téléphone. Touchez pour réessayer.',
  searchingHistory: 'Recherche dans tout l’historique',
  emptyTitle: 'Aucun formulaire récent',
  emptyMessage: 'Cherchez par nom, référence ou équipement. Les sous-formulaires sont inclus.',
};
