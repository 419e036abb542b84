import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { browserAdapters } from './adapters/browserAdapters';
import { Toolbar } from './toolbar/Toolbar';

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <div className="preview">
    <main className="phone">
      <App adapters={browserAdapters} />
    </main>
    <Toolbar />
  </div>,
);
