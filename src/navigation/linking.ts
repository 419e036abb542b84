import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Device } from '@/platform/device';
import type { StackParamList } from './types';

const ID_PATTERN = '([0-9a-f-]{36})';

/** Linking is disabled without `subscribe`, which also reports the link that launched the app. */
export function buildLinkingOptions(
  subscribe: Device['subscribeToLinks'],
): LinkingOptions<StackParamList> {
  return {
    enabled: subscribe !== undefined,
    prefixes: ['rondel://'],
    getInitialURL: () => null,
    subscribe,
    config: {
      screens: {
        Project: `projects/:projectId${ID_PATTERN}`,
        Form: `forms/:submissionId${ID_PATTERN}`,
        Action: `actions/:actionId${ID_PATTERN}`,
        Equipment: `equipment/:equipmentId${ID_PATTERN}`,
        Notifications: 'notifications',
      },
    },
    // Any app can open a link, so its query string must not become screen parameters.
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/[?#].*/, ''), config),
  };
}
