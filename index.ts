import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { readEnvironment } from '@/lib/environment';
import { createPhoneFirebaseClients, createPhoneServices } from '@/lib/phoneServices';

const { firebaseOptions, signInUrl } = readEnvironment();
const services = createPhoneServices(createPhoneFirebaseClients(firebaseOptions), signInUrl);

registerRootComponent(createApp(services).RootComponent);
