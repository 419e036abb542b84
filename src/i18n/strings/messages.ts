export const en = {
  title: 'Messages',
  write: 'Write a message',
  send: 'Send',
  addPhoto: 'Add a photo',
  openPhoto: 'Open the photo',
  removePhoto: 'Remove the photo',
  queued: 'Queued',
  rejected: 'Not sent. See why.',
  emptyTitle: 'No messages yet',
  emptyMessage: 'Leave a note or a photo for the team. Type @ to notify a colleague.',
};

export const fr: typeof en = {
  title: 'Messages',
  write: 'Écrire un message',
  send: 'Envoyer',
  addPhoto: 'Ajouter une photo',
  openPhoto: 'Ouvrir la photo',
  removePhoto: 'Retirer la photo',
  queued: 'En attente',
  rejected: 'Non envoyé. Voir pourquoi.',
  emptyTitle: 'Aucun message pour l’instant',
  emptyMessage: 'Laissez une note ou une photo à l’équipe. Tapez @ pour prévenir un collègue.',
};
