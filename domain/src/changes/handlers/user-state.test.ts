import { buildSignInput } from '../../testing/index.ts';
import { buildInput, OPERATOR, TestProject } from '../../testing/test-project.ts';

describe('notification.read', () => {
  function listReadStates(project: TestProject) {
    return project.listRecords('notifications').map(({ userId, read }) => [userId, read]);
  }

  function signFailingForm() {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'no' });
    const notificationIds = project.listRecords('notifications').map(({ id }) => id);
    return { project, readAll: buildInput('notification.read', 'project', { notificationIds }) };
  }

  it("marks only the actor's own notifications", () => {
    const { project, readAll } = signFailingForm();

    project.applyChanges(OPERATOR, readAll);

    expect(listReadStates(project)).toEqual([
      ['operator', true],
      ['lead', false],
    ]);
  });

  it('marks a notification that the same batch created', () => {
    const { readAll } = signFailingForm();
    const project = new TestProject();

    project.applyChanges(OPERATOR, buildSignInput(project.getForm(), { seal: 'no' }), readAll);

    expect(listReadStates(project)).toContainEqual(['operator', true]);
  });
});

describe('favourite.set', () => {
  it('keeps one record with the last choice', () => {
    const project = new TestProject();

    for (const isFavourite of [true, false]) {
      project.applyChanges(OPERATOR, buildInput('favourite.set', 'project', { isFavourite }));
    }

    expect(project.listRecords('favourites')).toMatchObject([
      { userId: 'operator', isFavourite: false },
    ]);
  });
});

describe('receipt.create', () => {
  it('keeps one receipt for each revision', () => {
    const project = new TestProject();

    for (const revision of [1, 1, 2]) {
      project.applyChanges(
        OPERATOR,
        buildInput('receipt.create', 'manual', { targetType: 'document', revision }),
      );
    }

    expect(project.listRecords('readReceipts').map(receipt => receipt.revision)).toEqual([1, 2]);
  });
});
