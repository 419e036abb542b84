import { AxiosError, AxiosHeaders } from 'axios';
import { nativeHttpAdapter } from './nativeHttpAdapter';

const mockSendRequest = jest.fn();
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  getAdapter: () => () => mockSendRequest(),
}));

jest.useFakeTimers();

function failRequest({ timeout = 30_000, elapsedMs = 0, code = AxiosError.ERR_NETWORK as string }) {
  mockSendRequest.mockImplementation(async () => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Request failed', code);
  });
  return nativeHttpAdapter({ timeout, headers: new AxiosHeaders() });
}

it('reports a network error at the deadline as a timeout', async () => {
  await expect(failRequest({ elapsedMs: 30_000 })).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

it('keeps a network error before the deadline', async () => {
  await expect(failRequest({ elapsedMs: 29_000 })).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('keeps the network error of a request without a timeout', async () => {
  const request = failRequest({ timeout: 0, elapsedMs: 60_000 });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it("keeps the server's refusal that arrives after the deadline", async () => {
  const request = failRequest({ elapsedMs: 31_000, code: AxiosError.ERR_BAD_REQUEST });

  await expect(request).rejects.toMatchObject({ code: 'ERR_BAD_REQUEST' });
});
