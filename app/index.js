import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { phoneDevice } from './src/device/phone';
import { listenToPhone } from './src/device/phone/listenToPhone';
import { useHasBeenShown } from './src/device/phone/useHasBeenShown';
import { startRuntime } from './src/runtime/startRuntime';

listenToPhone();
const runtime = startRuntime(phoneDevice);

// Most launches are the OS reporting a crossing, and those load no screen.
function Root() {
  if (!useHasBeenShown()) {
    return null;
  }
  const { App } = require('./src/App');
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(name, () => Root);
