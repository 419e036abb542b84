export const en = {
  title: 'Record integrity',
  form: {
    hint: 'Check that the answers, signatures, photos and history have not changed since signing.',
    button: 'Verify form',
  },
  project: {
    hint: 'Check that no signed form, signature, photo or history entry of this project has changed.',
    button: 'Verify project',
  },
  formHash: 'SHA-256 of the signed content',
  chainHash: 'SHA-256 of the audit chain at event {{sequence}}',
  passed: 'All records match',
  failed: 'A record does not match',
  verifiedAt: 'Checked on {{time}}.',
  counts: {
    formCount: 'Signed forms',
    signatureCount: 'Signatures',
    mediaCount: 'Images',
    eventCount: 'History events',
  },
  pendingMedia_one: '{{count}} image has not reached the server, so it could not be checked.',
  pendingMedia_other: '{{count}} images have not reached the server, so they could not be checked.',
  reasons: {
    content_altered: 'The content of form {{reference}} differs from what was signed.',
    form_missing: 'Signed form {{reference}} is missing.',
    signature_altered: 'A signature on form {{reference}} was changed, added or removed.',
    media_altered: 'An image of form {{reference}} differs from the one that was uploaded.',
    media_missing: 'An image of form {{reference}} cannot be read from storage.',
    event_altered: 'Event {{sequence}} of the project’s history was changed.',
    event_missing: 'Event {{sequence}} of the project’s history is missing.',
  },
  nextStep:
    'Checking stopped at this record. Ask whoever runs your Rondel server to compare it with a backup.',
};

export const fr: typeof en = {
  title: 'Intégrité des enregistrements',
  form: {
    hint: 'Vérifiez que les réponses, les signatures, les photos et l’historique n’ont pas changé depuis la signature.',
    button: 'Vérifier le formulaire',
  },
  project: {
    hint: 'Vérifiez que les formulaires signés, les signatures, les photos et l’historique du projet n’ont pas changé.',
    button: 'Vérifier le projet',
  },
  formHash: 'SHA-256 du contenu signé',
  chainHash: 'SHA-256 de la chaîne d’audit à l’événement {{sequence}}',
  passed: 'Tous les enregistrements concordent',
  failed: 'Un enregistrement ne concorde pas',
  verifiedAt: 'Vérifié le {{time}}.',
  counts: {
    formCount: 'Formulaires signés',
    signatureCount: 'Signatures',
    mediaCount: 'Images',
    eventCount: 'Événements',
  },
  pendingMedia_one: '{{count}} image n’est pas arrivée sur le serveur et n’a pas pu être vérifiée.',
  pendingMedia_other:
    '{{count}} images ne sont pas arrivées sur le serveur et n’ont pas pu être vérifiées.',
  reasons: {
    content_altered: 'Le contenu du formulaire {{reference}} diffère de ce qui a été signé.',
    form_missing: 'Le formulaire signé {{reference}} est introuvable.',
    signature_altered:
      'Une signature du formulaire {{reference}} a été modifiée, ajoutée ou retirée.',
    media_altered: 'Une image du formulaire {{reference}} diffère de celle qui a été envoyée.',
    media_missing: 'Une image du formulaire {{reference}} est illisible dans le stockage.',
    event_altered: 'L’événement {{sequence}} de l’historique du projet a été modifié.',
    event_missing: 'L’événement {{sequence}} de l’historique du projet est introuvable.',
  },
  nextStep:
    'La vérification s’est arrêtée ici. Demandez à l’exploitant de votre serveur Rondel de comparer cet enregistrement à une sauvegarde.',
};
