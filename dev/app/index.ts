import { App } from '@ripieno/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createLocalPushGateway } from './localPushGateway';

const pushGateway = createLocalPushGateway();

registerRootComponent(() => createElement(App, { pushGateway }));
