import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Device } from '@/platform/device';
import type { StackParamList } from './types';

const ID_PATTERN = '([0-9a-f-]{36})';

export function buildLinkingOptions({
  linkPrefix,
}: Pick<Device, 'linkPrefix'>): LinkingOptions<StackParamList> {
  return {
    enabled: linkPrefix !== undefined,
    prefixes: linkPrefix ? [linkPrefix] : [],
    config: {
      // A linked screen opens above the tabs, so that its back button has a destination.
      initialRouteName: 'Tabs',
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
