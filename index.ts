import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { discardAbandonedPhotos } from '@/services/device/selfieCamera';

const services = createDeviceServices();

// At module scope, because the system can start the app for this task alone, with no UI.
services.locationSource.defineBackgroundTask(services.recorder.storeFixes);

void discardAbandonedPhotos();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
