import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

// Queries, lists and navigators update from their own timers, which no test step wraps in `act`.
const setNodeTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout: (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) =>
    setNodeTimeout(() => act(() => void callback(...args)), delayMs),
});
