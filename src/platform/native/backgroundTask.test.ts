import { registerBackgroundTask } from './backgroundTask';

jest.mock('@/utils/logError');
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const backgroundFetch = jest.requireMock('react-native-background-fetch');

beforeEach(() => jest.clearAllMocks());

function registerTask(task: () => Promise<void>) {
  registerBackgroundTask(task);
  return {
    emitFetchEvent: backgroundFetch.configure.mock.lastCall[1],
    emitHeadlessEvent: backgroundFetch.registerHeadlessTask.mock.lastCall[0],
  };
}

it('reports completion only after the task resolves', async () => {
  const steps: string[] = [];
  backgroundFetch.finish.mockImplementationOnce(() => steps.push('finish'));
  const { emitHeadlessEvent } = registerTask(async () => {
    await Promise.resolve();
    steps.push('sync');
  });

  await emitHeadlessEvent({ taskId: 'fetch', timeout: false });

  expect(steps).toEqual(['sync', 'finish']);
});

it('reports completion when the task fails', async () => {
  const { emitFetchEvent } = registerTask(() => Promise.reject(new Error('Keychain locked')));

  await emitFetchEvent('fetch');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('answers a headless timeout without starting the task again', async () => {
  const task = jest.fn();

  await registerTask(task).emitHeadlessEvent({ taskId: 'fetch', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(backgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
