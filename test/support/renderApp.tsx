import { defaultScheduler, notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { TestPhone } from './TestPhone';

// The query cache's garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
// Queries update whenever a sync commits, which no test step wraps in `act`.
notifyManager.setScheduler(notify => defaultScheduler(() => act(notify)));

/** Renders the whole app on a signed-in `phone`, and waits for the tab bar. */
export async function renderApp(phone: TestPhone) {
  render(<App adapters={phone.adapters} />);
  await screen.findAllByRole('tab');
  await act(() => phone.syncNow());
}
