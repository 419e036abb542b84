import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { type PreviewSettings, previewSettings } from '../previewSettings';
import { LanguageSelect } from './LanguageSelect';
import { SystemAlerts } from './SystemAlerts';
import { TestLogins } from './TestLogins';

const SWITCHES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isCameraDenied', label: 'Deny camera' },
  { key: 'isCameraBroken', label: 'Broken camera' },
  { key: 'isGalleryDenied', label: 'Deny gallery' },
  { key: 'areNotificationsDenied', label: 'Deny notifications' },
  { key: 'isPlanLapsed', label: 'Lapsed plan' },
  { key: 'isDiskFull', label: 'Full disk' },
] as const;

export type SwitchLabel = (typeof SWITCHES)[number]['label'];

interface SettingSelectProps<Key extends keyof PreviewSettings> {
  label: string;
  settingKey: Key;
  valuesByLabel: Record<string, PreviewSettings[Key]>;
}

function SettingSelect<Key extends keyof PreviewSettings>({
  label,
  settingKey,
  valuesByLabel,
}: SettingSelectProps<Key>): ReactNode {
  const value = useStore(previewSettings)[settingKey];
  const optionLabels = Object.keys(valuesByLabel);
  return (
    <label className="toolbar-row">
      {label}
      <select
        value={optionLabels.find(optionLabel => valuesByLabel[optionLabel] === value)}
        onChange={event =>
          previewSettings.setState({ [settingKey]: valuesByLabel[event.target.value] })
        }
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function Toolbar(): ReactNode {
  const settings = useStore(previewSettings);
  return (
    <aside aria-label="Preview toolbar" className="toolbar">
      <TestLogins />
      <section>
        <h2>Conditions</h2>
        {SWITCHES.map(({ key, label }) => (
          <label key={key} className="toolbar-row">
            {label}
            <input
              type="checkbox"
              checked={settings[key]}
              onChange={event => previewSettings.setState({ [key]: event.target.checked })}
            />
          </label>
        ))}
        <SettingSelect
          label="Delay"
          settingKey="delayMs"
          valuesByLabel={{ None: 0, '2 s': 2000, '10 s': 10_000, Timeout: 35_000 }}
        />
        <SettingSelect
          label="Refusal"
          settingKey="refusalStatus"
          valuesByLabel={{ None: null, 'HTTP 503': 503, 'HTTP 403': 403 }}
        />
        <SettingSelect
          label="Database reads"
          settingKey="databaseReadMode"
          valuesByLabel={{ Normal: 'normal', Paused: 'paused', Failing: 'failing' }}
        />
        <SettingSelect
          label="Text size"
          settingKey="fontScale"
          valuesByLabel={{ '100%': 1, '130%': 1.3, '200%': 2 }}
        />
        <LanguageSelect />
        <button onClick={() => location.reload()}>Restart the app</button>
      </section>
      <SystemAlerts />
    </aside>
  );
}
