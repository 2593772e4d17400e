import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { retainSplashScreen } from './src/services/device/appWindow';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { installGlobalCrypto } from './src/services/device/cryptography';

retainSplashScreen();
installGlobalCrypto();
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
