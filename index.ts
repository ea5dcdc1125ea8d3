import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

// At module scope, because the system can start the app for this task alone, with no UI.
services.locationSource.defineBackgroundTask(services.recorder.storeFixes);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
