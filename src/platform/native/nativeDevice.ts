import { viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import type { Device } from '../device';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model, Release } = Platform.constants;
    return `${Manufacturer} ${Model}, Android ${Release}`;
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad ? `iPad, iPadOS ${Platform.Version}` : `iPhone, iOS ${Platform.Version}`;
}

export const nativeDevice: Device = {
  name: getDeviceName(),
  linkPrefix: 'rondel://',
  getTime: () => Date.now(),
  openSettings: () => Linking.openSettings(),
  async openDocument({ uri, contentType, title }) {
    await viewDocument({ uri, mimeType: contentType, headerTitle: title });
  },
};
