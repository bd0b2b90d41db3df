import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createAppServices } from './src/app/createAppServices';
import { createDevice } from './src/device/createDevice';
import { storeAppForOffline } from './src/device/storeAppForOffline';

storeAppForOffline();
const services = createAppServices(createDevice());

registerRootComponent(() => createElement(App, { services }));
