import type { Readable } from 'node:stream';
import type { RequestFilteringAgentFilter } from 'request-filtering-agent';
import type { DeliveryAttempt } from './webhooks.schemas.js';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_LOGGED_RESPONSE_BYTES = 500;

/** Link-local addresses are never allowed, because cloud metadata services use them. */
const PRIVATE_RANGES = ['private', 'uniqueLocal', 'loopback', 'carrierGradeNat'];

export interface WebhookRequest {
  id: string;
  url: string;
  secret: string;
  payload: string;
}

type AttemptResult = Pick<DeliveryAttempt, 'outcome' | 'responseStatus' | 'detail'>;

class PrivateAddressError extends Error {}

/** The agent applies the filter to the address that it connects to, so DNS rebinding cannot evade it. */
function createAddressFilter(allowsPrivateAddresses: boolean): RequestFilteringAgentFilter {
  return (address, { range }) => {
    if (range === 'unicast' || (allowsPrivateAddresses && PRIVATE_RANGES.includes(range))) {
      return true;
    }
    throw new PrivateAddressError(`Address refused: address=${address}, range=${range}`);
  };
}

/** Reads only the first chunk. Leaving the loop closes the connection. */
async function readResponseStart(body: Readable): Promise<string> {
  for await (const chunk of body) {
    return Buffer.from(chunk).toString('utf8', 0, MAX_LOGGED_RESPONSE_BYTES).replaceAll('\0', '');
  }
  return '';
}

async function postPayload(
  { id, url, secret, payload }: WebhookRequest,
  sentAt: Date,
  allowsPrivateAddresses: boolean,
): Promise<AttemptResult> {
  const [{ default: axios }, { useAgent }, { Webhook }] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
    import('standardwebhooks'),
  ]);
  // The filter replaces the agent's own checks, whose errors have no type to recognise.
  const agent = useAgent(new URL(url).href, {
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter: createAddressFilter(allowsPrivateAddresses),
  });
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const { status, data } = await axios.post<Readable>(url, Buffer.from(payload), {
      headers: {
        'content-type': 'application/json',
        'user-agent': 'Rondel-Webhooks/1',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
        'webhook-signature': new Webhook(secret).sign(id, sentAt, payload),
      },
      httpAgent: agent,
      httpsAgent: agent,
      // A proxy or a redirect would reach an address that the filter has not seen.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      validateStatus: null,
      signal,
    });
    return {
      outcome: status >= 200 && status < 300 ? 'succeeded' : 'http_error',
      responseStatus: status,
      detail: await readResponseStart(data),
    };
  } catch (error) {
    if (signal.aborted) {
      return { outcome: 'timeout', responseStatus: null, detail: '' };
    }
    if (error instanceof Error && error.cause instanceof PrivateAddressError) {
      return { outcome: 'private_address', responseStatus: null, detail: '' };
    }
    const detail = error instanceof Error && 'code' in error ? String(error.code) : String(error);
    return { outcome: 'connection_failed', responseStatus: null, detail };
  }
}

/** Makes one attempt, signed to the Standard Webhooks scheme. A failure is returned, not thrown. */
export async function sendWebhookRequest(
  request: WebhookRequest,
  allowsPrivateAddresses: boolean,
): Promise<DeliveryAttempt> {
  const sentAt = new Date();
  const result = await postPayload(request, sentAt, allowsPrivateAddresses);
  return { ...result, at: sentAt.toISOString(), durationMs: Date.now() - sentAt.getTime() };
}
