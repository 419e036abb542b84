import { createExecutionStep } from '@rondel/api-client';
import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { test } from '../../support/fixtures';
import { chooseAnswer, drawSignature, typeAnswer } from '../../support/formScreens';
import { getFormCards, getProjectCards } from '../../support/projectScreens';
import type { TestOrganisation } from '../../support/TestOrganisation';
import { capturePhone } from './capturePhone';

const TEMPLATE = buildTemplateContent({
  name: 'Vérification réglementaire trimestrielle des groupes électropompes',
  requiresCountersign: true,
  fields: [
    buildField({
      label: 'La garniture mécanique est-elle parfaitement étanche en fonctionnement ?',
    }),
    buildField({
      id: 'bearing',
      label: 'Température du palier côté accouplement',
      type: 'number',
      unit: '°C',
      min: 0,
      max: 150,
    }),
    buildField({
      id: 'photos',
      label: 'Photographies des anomalies',
      type: 'photo',
      required: false,
    }),
    buildField({ id: 'remarks', label: 'Observations', type: 'text', required: false }),
  ],
  rules: [buildRule({ actionTitle: 'Remplacer la garniture mécanique et contrôler le lignage' })],
});

/** Returns a French-speaking operator who has one overdue form. Every name is long. */
async function createOperator(organisation: TestOrganisation) {
  const groupIds = [(await organisation.createGroup('Maintenance électromécanique de nuit')).id];
  const operator = await organisation.inviteUser(
    'operator',
    'Technicienne de maintenance électromécanique',
    { groupIds, locale: 'fr' },
  );
  const templateId = await organisation.admin.publishTemplate(TEMPLATE);
  const project = await organisation.createProject({
    name: 'Réhabilitation de la station de pompage des eaux de refroidissement',
    site: 'Plateforme pétrochimique nord, bâtiment des utilités',
    groupIds,
    templateIds: [templateId],
  });
  const dueAt = new Date().toISOString();
  const form = await organisation.assignForm(project.id, templateId, {
    assigneeId: operator.id,
    dueAt,
  });
  await createExecutionStep({
    client: organisation.client,
    path: { projectId: project.id },
    body: {
      title: 'Consignation électrique et vidange de l’aspiration',
      plannedAt: dueAt,
      linkedSubmissionId: form.id,
    },
  });
  return operator;
}

test('the main screens in French, with long names', async ({ organisation, openPhone }) => {
  const phone = await openPhone(await createOperator(organisation));
  const captureScreen = (name: string, marker: string | RegExp) =>
    capturePhone(phone, `french-${name}`, marker);
  await phone.setSwitch('Offline', true);
  await getProjectCards(phone).click();
  await phone.openTab('Exécution');
  await captureScreen('execution', /^Consignation/);
  await phone.openTab('Formulaires');
  await captureScreen('project', 'Brouillon');

  await getFormCards(phone).click();
  await chooseAnswer(phone, 'La garniture', 'Non');
  await captureScreen('form', 'Enregistré sur ce téléphone');
  await phone.getButton('Soumettre').click();
  await captureScreen('incomplete-list', '1 champ à compléter');
  await phone.getButton('Fermer').click();
  await typeAnswer(phone, 'Température', '68,5');
  await phone.getButton('Soumettre').click();
  await drawSignature(phone, 'Zone de signature');
  await captureScreen('signature', 'Votre signature');
  await phone.getButton('Signer et soumettre').click();
  await captureScreen('confirmation', 'Formulaire signé');
  await phone.getButton('Voir le formulaire').click();
  await captureScreen('signed-form', 'Conformité');
  await phone.getButton('Options du formulaire').click();
  await phone.getButton('Corriger ce formulaire').click();
  await captureScreen('correction-reason', 'Commencer la correction');
  await phone.getButton('Fermer').click();
  await phone.getButton('Historique').click();
  await captureScreen('history', 'Aujourd’hui');

  await phone.restartApp();
  await captureScreen('projects', 'Tous les projets');
  await phone.openTab('Agenda');
  await captureScreen('calendar', /^Formulaire ·/);
  await phone.openTab('Chercher');
  await captureScreen('search', 'Soumis');
  await phone.openTab('Profil');
  await captureScreen('profile', 'Travail hors ligne');
  await phone.getButton('Se déconnecter').click();
  await captureScreen('sign-out-warning', 'Se déconnecter quand même');
  await phone.getButton('Annuler').click();
  await phone.getButton(/^Notifications/).click();
  await captureScreen('notifications', /^Vérification/);
  await phone.getButton('Retour').click();
  await phone.openTab('Actions');
  await captureScreen('actions', /^Remplacer/);
  await phone.getButton(/^Remplacer/).click();
  await captureScreen('action', 'Commencer');
  await phone.getButton('Terminer').click();
  await captureScreen('action-done-sheet', 'Envoyer pour vérification');
});
