import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { notifier } from '../adapters/browserAdapters';
import { previewSettings } from '../previewSettings';

const SWITCHES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isCameraDenied', label: 'Deny camera' },
  { key: 'isGalleryDenied', label: 'Deny gallery' },
  { key: 'areNotificationsDenied', label: 'Deny notifications' },
  { key: 'isPlanLapsed', label: 'Lapsed plan' },
  { key: 'isDiskFull', label: 'Full disk' },
] as const;

export type SwitchLabel = (typeof SWITCHES)[number]['label'];

export function Toolbar(): ReactNode {
  const settings = useStore(previewSettings);
  const { displayed } = useStore(notifier.store);
  return (
    <aside aria-label="Preview toolbar" className="toolbar">
      {SWITCHES.map(({ key, label }) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={settings[key]}
            onChange={event => previewSettings.setState({ [key]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <section aria-label="System notifications">
        {displayed.map(alert => (
          <button key={alert.id} onClick={() => notifier.pressAlert(alert)}>
            <strong>{alert.title}</strong> {alert.body}
          </button>
        ))}
      </section>
    </aside>
  );
}
