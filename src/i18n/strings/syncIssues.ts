export const en = {
  subtitle: 'Work that the server did not accept',
  changes: {
    submission: {
      create: 'Form not created',
      create_nested: 'Nested form not added',
      correct: 'Correction not started',
      answer: 'Answers not added to the form',
      assign: 'Form not assigned',
      set_equipment: 'Equipment not changed',
      sign: 'Signature not accepted',
      countersign: 'Countersignature not accepted',
      archive: 'Form not archived',
    },
    action: {
      create: 'Action not raised',
      transition: 'Status not changed',
      update: 'Action not updated',
    },
    message: { create: 'Message not sent' },
    notification: { read: 'Notifications not marked as read' },
    favourite: { set: 'Favourite not saved' },
    receipt: { create: 'Document not marked as read' },
    user: { update: 'Preferences not saved' },
  },
  photoUpload: 'Photo not uploaded',
  signatureUpload: 'Signature image not uploaded',
  answersInHistory:
    'Answers that differ are kept in its History. Open the form to start a correction.',
  fileMissing: 'The file is no longer on this phone. Open the item and add it again.',
  fileRefused: 'The server could not accept this file. Open the item and add it again.',
  actionReassigned:
    'This action was given to someone else. Anything you wrote is kept in its messages.',
  openAction: 'Open the action',
  dismiss: 'Dismiss',
  dismissTitle: 'Dismiss this item?',
  dismissMessage: 'It leaves this list without being sent. Copy anything you still need first.',
  retryResults: {
    synced: 'Sent',
    local: 'Queued. It will be sent at the next sync.',
    conflict: 'The server still does not accept this.',
  },
  emptyTitle: 'Nothing needs your attention',
  emptyMessage: 'If the server ever refuses a change, it waits here with everything you entered.',
};

export const fr: typeof en = {
  subtitle: 'Éléments refusés par le serveur',
  changes: {
    submission: {
      create: 'Formulaire non créé',
      create_nested: 'Sous-formulaire non ajouté',
      correct: 'Correction non commencée',
      answer: 'Réponses non ajoutées au formulaire',
      assign: 'Formulaire non attribué',
      set_equipment: 'Équipement non modifié',
      sign: 'Signature non acceptée',
      countersign: 'Contresignature non acceptée',
      archive: 'Formulaire non archivé',
    },
    action: {
      create: 'Action non créée',
      transition: 'Statut non modifié',
      update: 'Action non modifiée',
    },
    message: { create: 'Message non envoyé' },
    notification: { read: 'Notifications non marquées comme lues' },
    favourite: { set: 'Favori non enregistré' },
    receipt: { create: 'Document non marqué comme lu' },
    user: { update: 'Préférences non enregistrées' },
  },
  photoUpload: 'Photo non envoyée',
  signatureUpload: 'Image de signature non envoyée',
  answersInHistory:
    'Les réponses qui diffèrent sont conservées dans son historique. Ouvrez le formulaire pour le corriger.',
  fileMissing: 'Le fichier n’est plus sur ce téléphone. Ouvrez l’élément et ajoutez-le de nouveau.',
  fileRefused:
    'Le serveur n’a pas pu accepter ce fichier. Ouvrez l’élément et ajoutez-le de nouveau.',
  actionReassigned:
    'Cette action a été confiée à quelqu’un d’autre. Ce que vous avez écrit reste dans ses messages.',
  openAction: 'Ouvrir l’action',
  dismiss: 'Ignorer',
  dismissTitle: 'Ignorer cet élément\u00A0?',
  dismissMessage:
    'Il quittera cette liste sans être envoyé. Copiez d’abord ce dont vous avez besoin.',
  retryResults: {
    synced: 'Envoyé',
    local: 'En attente. L’envoi se fera à la prochaine synchronisation.',
    conflict: 'Le serveur refuse toujours cet élément.',
  },
  emptyTitle: 'Rien à examiner',
  emptyMessage:
    'Si le serveur refuse une modification, elle attend ici avec tout ce que vous avez saisi.',
};
