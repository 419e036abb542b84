import { parseSearchCriteria, type RecordSet } from '@rondel/domain';
import { buildProject, buildSubmission, buildTemplate } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { searchLocalSubmissions } from './search';

/** Its reference is `7K3Q-90X1`. */
const REFERENCED_ID = '00000000-0000-4000-8000-003cc77483a1';
const PUMP = {
  id: 'pump',
  projectId: 'project',
  tag: 'P-101',
  name: 'Cooling water',
  location: '',
  isRetired: false,
};

function searchRecords(records: RecordSet, text: string, projectId?: string) {
  return readFromRecords(records, db =>
    searchLocalSubmissions(db, { criteria: parseSearchCriteria(text), projectId, limit: 2 }),
  );
}

describe('searchLocalSubmissions', () => {
  it.each(['controle', 'CONTRÔLE', 'vanne contr'])('finds "Contrôle vanne" for %s', async text => {
    const records = {
      templates: [buildTemplate({ name: 'Contrôle vanne' })],
      submissions: [buildSubmission()],
    };

    expect(await searchRecords(records, text)).toMatchObject([{ templateName: 'Contrôle vanne' }]);
  });

  it('finds a nested form and names its parent', async () => {
    const records = {
      templates: [buildTemplate(), buildTemplate({ templateId: 'valve', name: 'Valve check' })],
      submissions: [
        buildSubmission(),
        buildSubmission({
          id: 'child',
          templateId: 'valve',
          parentSubmissionId: 'form',
          rootSubmissionId: 'form',
        }),
      ],
    };

    expect(await searchRecords(records, 'valve')).toMatchObject([
      { id: 'child', parentTemplateName: 'Pump inspection' },
    ]);
  });

  it('shows a nested form of an archived form as archived', async () => {
    const submissions = [
      buildSubmission({ status: 'archived' }),
      buildSubmission({ id: REFERENCED_ID, parentSubmissionId: 'form', rootSubmissionId: 'form' }),
    ];

    expect(await searchRecords({ submissions }, '7K3Q')).toMatchObject([{ status: 'archived' }]);
  });

  it.each(['7K3Q-90X1', '7k3q', '7k3q 9oxl'])('finds a form by the reference %s', async text => {
    const submissions = [buildSubmission({ id: REFERENCED_ID }), buildSubmission()];

    expect(await searchRecords({ submissions }, text)).toMatchObject([{ id: REFERENCED_ID }]);
  });

  it.each(['7K3Q-90X2', '7K3R', '%', 'pump boiler'])('finds nothing for %s', async text => {
    const submissions = [buildSubmission({ id: REFERENCED_ID })];

    expect(await searchRecords({ submissions }, text)).toEqual([]);
  });

  it('combines a word of the template name with an equipment tag', async () => {
    const submissions = [buildSubmission(), buildSubmission({ id: 'tagged', equipmentId: 'pump' })];

    expect(
      await searchRecords({ submissions, equipment: [PUMP] }, 'inspection p-101'),
    ).toMatchObject([{ id: 'tagged', equipmentTag: 'P-101' }]);
  });

  it('keeps to the given project', async () => {
    const records = {
      projects: [buildProject(), buildProject({ id: 'boiler', name: 'Boiler house' })],
      submissions: [buildSubmission(), buildSubmission({ id: 'other', projectId: 'boiler' })],
    };

    expect(await searchRecords(records, 'pump', 'boiler')).toMatchObject([
      { projectName: 'Boiler house' },
    ]);
  });

  it('lists the most recently updated forms for blank text', async () => {
    const submissions = [1, 3, 2].map(day =>
      buildSubmission({ id: `day${day}`, updatedAt: `2027-01-0${day}T00:00:00.000Z` }),
    );

    expect(await searchRecords({ submissions }, ' ')).toMatchObject([
      { id: 'day3' },
      { id: 'day2' },
    ]);
  });
});
