import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '@/App';
import { browserAdapters } from './adapters/browserAdapters';
import { emulateTextScale } from './textScale';
import { Toolbar } from './toolbar/Toolbar';

// Detaches inactive tabs, as phones do by default.
enableScreens();
emulateTextScale();

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <div className="preview">
    <main className="phone">
      <App adapters={browserAdapters} />
    </main>
    <Toolbar />
  </div>,
);
