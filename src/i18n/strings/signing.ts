export const en = {
  sign: 'Sign',
  countersign: 'Countersign',
  yourSignature: 'Your signature',
  signatures: 'Signatures',
  signedBy: { signer: 'Signed by {{name}}', countersigner: 'Countersigned by {{name}}' },
  itemsHeading_one: 'You are signing {{count}} item',
  itemsHeading_other: 'You are signing {{count}} items',
  plannedActions_one: '{{count}} action will be created',
  plannedActions_other: '{{count}} actions will be created',
  createdActions_one: '{{count}} action created',
  createdActions_other: '{{count}} actions created',
  actionDue: 'Due: {{time}}',
  changedTitle: 'A colleague just changed this form',
  changedMessage:
    'Your signature covers only the answers you saw. Review the form to include theirs.',
  notices: {
    locks: 'Signing locks the answers.',
    thenCountersigned: 'Signing locks the answers. A team lead then countersigns.',
    countersign: 'Your countersignature confirms that you have reviewed the answers.',
  },
  submit: {
    sign: 'Sign and submit',
    sign_items_one: 'Sign {{count}} item',
    sign_items_other: 'Sign {{count}} items',
    countersign: 'Countersign',
  },
  confirmation: {
    sign: 'Form signed',
    sign_items_one: '{{count}} item signed',
    sign_items_other: '{{count}} items signed',
    countersign: 'Form countersigned',
    locked: 'The answers are locked.',
  },
  syncStates: {
    local: 'Saved on this phone. It syncs by itself when there is a connection.',
    synced: 'Synced. Your team can see it.',
    conflict: 'A change to this form was not accepted. Open the form to see why.',
  },
  viewForm: 'View form',
};

export const fr: typeof en = {
  sign: 'Signer',
  countersign: 'Contresigner',
  yourSignature: 'Votre signature',
  signatures: 'Signatures',
  signedBy: { signer: 'Signé par {{name}}', countersigner: 'Contresigné par {{name}}' },
  itemsHeading_one: 'Vous signez {{count}} élément',
  itemsHeading_other: 'Vous signez {{count}} éléments',
  plannedActions_one: '{{count}} action sera créée',
  plannedActions_other: '{{count}} actions seront créées',
  createdActions_one: '{{count}} action créée',
  createdActions_other: '{{count}} actions créées',
  actionDue: 'Échéance\u00A0: {{time}}',
  changedTitle: 'Un collègue vient de modifier ce formulaire',
  changedMessage:
    'Votre signature ne couvre que les réponses que vous avez vues. Relisez le formulaire pour inclure les siennes.',
  notices: {
    locks: 'La signature verrouille les réponses.',
    thenCountersigned:
      'La signature verrouille les réponses. Un chef d’équipe contresigne ensuite.',
    countersign: 'Votre contresignature confirme que vous avez relu les réponses.',
  },
  submit: {
    sign: 'Signer et soumettre',
    sign_items_one: 'Signer {{count}} élément',
    sign_items_other: 'Signer {{count}} éléments',
    countersign: 'Contresigner',
  },
  confirmation: {
    sign: 'Formulaire signé',
    sign_items_one: '{{count}} élément signé',
    sign_items_other: '{{count}} éléments signés',
    countersign: 'Formulaire contresigné',
    locked: 'Les réponses sont verrouillées.',
  },
  syncStates: {
    local: 'Enregistré sur ce téléphone. La synchronisation se fait seule dès qu’il y a du réseau.',
    synced: 'Synchronisé. Votre équipe peut le consulter.',
    conflict: 'Une modification de ce formulaire a été refusée. Ouvrez-le pour savoir pourquoi.',
  },
  viewForm: 'Voir le formulaire',
};
