import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDevicePushGateway } from './adapters/devicePushGateway';
import { App } from './src/App';

const pushGateway = createDevicePushGateway();

registerRootComponent(() => createElement(App, { pushGateway }));
