import { type AnswerValue, ChangeRejection, getPhotos } from '@rondel/domain';
import { buildPhoto } from '@rondel/domain/testing';
import { createAnswerEditorStore, overlayEdits } from './answerEditorStore';

function createEditor() {
  const writeAnswer = jest.fn();
  const onRejection = jest.fn();
  const store = createAnswerEditorStore({ writeAnswer, onRejection });
  return { writeAnswer, onRejection, store, editor: store.getState().editor };
}

const addPhoto = (mediaId: string) => (value: AnswerValue | null) => [
  ...getPhotos(value),
  buildPhoto(mediaId),
];

describe('the answer editor', () => {
  it('shows the later edit while an earlier write finishes', async () => {
    const { writeAnswer, store, editor } = createEditor();
    writeAnswer.mockResolvedValueOnce(undefined).mockReturnValueOnce(new Promise(() => {}));

    const earlierWrite = editor.setAnswer('seal', 'yes');
    void editor.setAnswer('seal', 'no');
    await earlierWrite;

    expect(overlayEdits({ seal: 'yes' }, store.getState())).toEqual({ seal: 'no' });
  });

  it('writes a photo whose write failed together with the next one', async () => {
    const { writeAnswer, editor } = createEditor();
    writeAnswer.mockRejectedValueOnce(new Error('Simulated write failure'));
    await editor.setAnswer('photos', addPhoto('first'));

    await editor.setAnswer('photos', addPhoto('second'));

    const [, lastUpdate] = writeAnswer.mock.lastCall;
    expect(lastUpdate(null)).toMatchObject([{ mediaId: 'first' }, { mediaId: 'second' }]);
  });

  it('reports a rejection and does not offer to retry it', async () => {
    const { writeAnswer, onRejection, store, editor } = createEditor();
    writeAnswer.mockRejectedValueOnce(new ChangeRejection('submission_locked'));

    await editor.setAnswer('seal', 'no');

    expect(onRejection).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'submission_locked' }),
    );
    expect(store.getState().unsavedEdits).toEqual({});
  });
});
