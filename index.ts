import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { deviceServices } from '@/lib/device-services';

registerRootComponent(() => createElement(App, { services: deviceServices }));
