import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createDraft, pressLabel } from '../../test/support/formScreen';
import { buildLinkingOptions } from './linking';

const ID = '0b9f6c1e-5d4a-4c3b-8a27-19e0f6d5c4b3';

function listRoutes(path: string) {
  const { getStateFromPath, config } = buildLinkingOptions(jest.fn());
  return getStateFromPath?.(path, config)?.routes.map(({ name, params }) => ({ name, params }));
}

async function launchWithFormLink() {
  const { phone, form } = await createDraft();
  phone.adapters.device.subscribeToLinks = listener => {
    listener(`rondel://forms/${form.id}`);
    return jest.fn();
  };
  render(<App adapters={phone.adapters} />);
  await act(() => phone.syncNow());
}

it('opens the form of the link that launched the app', async () => {
  await launchWithFormLink();

  expect(await screen.findByTestId('form-fields')).toBeOnTheScreen();
});

it('goes back from a linked form to the tabs', async () => {
  await launchWithFormLink();
  await screen.findByTestId('form-fields');

  await pressLabel('Back');

  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});

it('drops the query string of a link', () => {
  expect(listRoutes(`projects/${ID}?tab=unknown`)?.[0]?.params).toEqual({ projectId: ID });
});

it.each(['forms/not-an-id', 'Signature', `forms/${ID}/sign`])('ignores the link %s', path => {
  expect(listRoutes(path)).toBeUndefined();
});
