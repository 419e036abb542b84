import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/i18n/i18n';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return Content;
}

describe('ErrorBoundary', () => {
  it('shows a recovery screen after a render error', () => {
    renderFailingContent();

    expect(screen.getByText(/Your saved work is safe/)).toBeOnTheScreen();
  });

  it('mounts the content again on retry', () => {
    renderFailingContent().mockReturnValue(<Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
