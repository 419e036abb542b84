import { viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import { logError } from '@/utils/logError';
import type { Device } from '../device';
import { BufferedEmitter } from './BufferedEmitter';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model, Release } = Platform.constants;
    return `${Manufacturer} ${Model}, Android ${Release}`;
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad ? `iPad, iPadOS ${Platform.Version}` : `iPhone, iOS ${Platform.Version}`;
}

function trackLinks(): Device['subscribeToLinks'] {
  const links = new BufferedEmitter<string>();
  Linking.addEventListener('url', ({ url }) => links.emit(url));
  return listener => {
    // Android reports the launching link only here. On iOS, SceneDelegate sends it as an event.
    Linking.getInitialURL()
      .then(url => url && links.emit(url))
      .catch(logError);
    return links.subscribe(listener);
  };
}

export function createNativeDevice(): Device {
  return {
    name: getDeviceName(),
    subscribeToLinks: trackLinks(),
    getTime: () => Date.now(),
    openSettings: () => Linking.openSettings(),
    async openDocument({ uri, contentType, title }) {
      await viewDocument({ uri, mimeType: contentType, headerTitle: title });
    },
  };
}
