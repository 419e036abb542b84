import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 120_000;

export async function waitUntil(description: string, condition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

export function isFulfilled(promise: Promise<unknown>) {
  return promise.then(
    () => true,
    () => false,
  );
}
