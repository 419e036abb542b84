export const en = {
  views: { month: 'Month', day: 'Day' },
  previous: { month: 'Previous month', day: 'Previous day' },
  next: { month: 'Next month', day: 'Next day' },
  goToToday: 'Go to today',
  markers: { due: 'work due', overdue: 'overdue work' },
  types: { form: 'Form', action: 'Action' },
  states: { overdue: 'Overdue', done: 'Done' },
  emptyTitle: 'Nothing due on this day',
  emptyMessage: 'Choose a day with a dot to see its forms and actions.',
};

export const fr: typeof en = {
  views: { month: 'Mois', day: 'Jour' },
  previous: { month: 'Mois précédent', day: 'Jour précédent' },
  next: { month: 'Mois suivant', day: 'Jour suivant' },
  goToToday: 'Revenir à aujourd’hui',
  markers: { due: 'travail prévu', overdue: 'travail en retard' },
  types: { form: 'Formulaire', action: 'Action' },
  states: { overdue: 'En retard', done: 'Fait' },
  emptyTitle: 'Aucune échéance ce jour-là',
  emptyMessage: 'Choisissez un jour marqué d’un point pour voir ses formulaires et ses actions.',
};
