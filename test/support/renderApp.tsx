import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { TestPhone } from './TestPhone';

/** Renders the whole app on a signed-in `phone`, and waits for the tab bar. */
export async function renderApp(phone: TestPhone) {
  render(<App adapters={phone.adapters} />);
  await screen.findAllByRole('tab');
  await act(() => phone.syncNow());
}
