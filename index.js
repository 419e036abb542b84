// Must be first: it defines `crypto`, which ids and database keys need.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { registerBackgroundTask } from '@/platform/native/backgroundTask';
import { createNativeAdapters } from '@/platform/native/nativeAdapters';
import { runBackgroundSync } from '@/services/runBackgroundSync';
import { name as appName } from './app.json';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTask(() => runBackgroundSync(adapters));
