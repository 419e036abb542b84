export const en = {
  title: 'Documents',
  description: 'Procedures and drawings',
  newCount_one: '{{count}} new document',
  newCount_other: '{{count}} new documents',
  revision: 'Rev. {{revision}}',
  kilobytes: '{{size, number}} kB',
  megabytes: '{{size, number(maximumFractionDigits: 1)}} MB',
  emptyTitle: 'No documents yet',
  emptyMessage: 'Procedures and drawings appear here once your administrator publishes them.',
  failures: {
    download_failed: 'This document is not on your phone yet. Open it once with a connection.',
    viewer_failed: 'No app on this phone could open this document. Install a PDF or image viewer.',
  },
};

export const fr: typeof en = {
  title: 'Documents',
  description: 'Procédures et plans',
  newCount_one: '{{count}} nouveau document',
  newCount_other: '{{count}} nouveaux documents',
  revision: 'Rév. {{revision}}',
  kilobytes: '{{size, number}} ko',
  megabytes: '{{size, number(maximumFractionDigits: 1)}} Mo',
  emptyTitle: 'Aucun document',
  emptyMessage:
    'Les procédures et les plans apparaissent ici dès que votre administrateur les publie.',
  failures: {
    download_failed:
      'Ce document n’est pas encore sur votre téléphone. Ouvrez-le une fois avec une connexion.',
    viewer_failed:
      'Aucune application n’a pu ouvrir ce document. Installez un lecteur de PDF ou d’images.',
  },
};
