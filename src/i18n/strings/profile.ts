export const en = {
  language: 'Language',
  alerts: 'Alerts',
  alertsOn: 'Assignments, deadlines, mentions',
  alertsOff: 'Off. Your inbox still fills.',
  syncHeadlines: {
    offline: 'Working offline',
    syncing: 'Syncing…',
    failing: 'The server cannot be reached',
    pending: 'Waiting to sync',
    rejected: 'Some work was not accepted',
    synced: 'Everything is synced',
  },
  lastSync: 'Last sync: {{time}}',
  neverSynced: 'Not synced yet',
  pendingChanges: 'Pending changes',
  pendingUploads: 'Pending uploads',
  rejectedCount_one: '{{count}} item needs your attention',
  rejectedCount_other: '{{count}} items need your attention',
  syncNow: 'Sync now',
  syncComplete: 'Sync complete',
  syncIncomplete: 'Could not sync. Your work is safe on this phone, and Rondel will keep trying.',
  longFailureTitle: 'Sync has been failing for over 24 hours',
  longFailureMessage:
    'Your work is safe on this phone, but your team cannot see it. Find a connection, and tell your administrator if this continues.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need a connection and a new emailed code to sign in again.',
  unsyncedTitle: 'You have unsynced work',
  unsyncedMessage_one:
    '{{count}} item has not reached the server. It stays on this phone, and your team will not see it until you sign in here again.',
  unsyncedMessage_other:
    '{{count}} items have not reached the server. They stay on this phone, and your team will not see them until you sign in here again.',
  signOutAnyway: 'Sign out anyway',
};

export const fr: typeof en = {
  language: 'Langue',
  alerts: 'Alertes',
  alertsOn: 'Attributions, échéances, mentions',
  alertsOff: 'Désactivées. Vos notifications restent consultables.',
  syncHeadlines: {
    offline: 'Travail hors ligne',
    syncing: 'Synchronisation…',
    failing: 'Le serveur est injoignable',
    pending: 'En attente de synchronisation',
    rejected: 'Des éléments ont été refusés',
    synced: 'Tout est synchronisé',
  },
  lastSync: 'Dernière synchro\u00A0: {{time}}',
  neverSynced: 'Pas encore synchronisé',
  pendingChanges: 'Modifications en attente',
  pendingUploads: 'Fichiers en attente',
  rejectedCount_one: '{{count}} élément à examiner',
  rejectedCount_other: '{{count}} éléments à examiner',
  syncNow: 'Synchroniser',
  syncComplete: 'Synchronisation terminée',
  syncIncomplete:
    'Synchronisation impossible. Votre travail est conservé sur ce téléphone, et Rondel réessaiera.',
  longFailureTitle: 'La synchronisation échoue depuis plus de 24 heures',
  longFailureMessage:
    'Votre travail est conservé sur ce téléphone, mais votre équipe ne le voit pas. Trouvez une connexion, et prévenez votre administrateur si cela continue.',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter\u00A0?',
  signOutMessage:
    'Il vous faudra une connexion et un nouveau code reçu par e-mail pour vous reconnecter.',
  unsyncedTitle: 'Du travail n’est pas synchronisé',
  unsyncedMessage_one:
    '{{count}} élément n’est pas arrivé sur le serveur. Il reste sur ce téléphone, et votre équipe ne le verra pas avant votre prochaine connexion ici.',
  unsyncedMessage_other:
    '{{count}} éléments ne sont pas arrivés sur le serveur. Ils restent sur ce téléphone, et votre équipe ne les verra pas avant votre prochaine connexion ici.',
  signOutAnyway: 'Se déconnecter quand même',
};
