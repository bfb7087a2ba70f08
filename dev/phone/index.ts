import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createApp } from '@/app/createApp';
import { createPhoneFirebaseClients, createPhoneServices } from '@/lib/phoneServices';
import {
  connectToEmulators,
  DEV_FIREBASE_OPTIONS,
  getEmulatorSignInUrl,
  signInToEmulator,
} from '@dev/emulators/emulatorClient';
import { DEFAULT_PORTS, getPorts } from '@dev/ports';
import { TEST_LOGINS } from '@dev/testLogins';

// The emulators run on the machine that serves this bundle, with the same port offset.
const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
const ports = getPorts(Number(metroUrl.port) - DEFAULT_PORTS.phoneMetro);

const clients = createPhoneFirebaseClients(DEV_FIREBASE_OPTIONS);
connectToEmulators(clients, metroUrl.hostname, ports);

void registerDevMenuItems(
  TEST_LOGINS.map(({ displayName, userId }) => ({
    name: `Sign in: ${displayName}`,
    callback: () => void signInToEmulator(clients, userId),
  })),
);

const services = createPhoneServices(clients, getEmulatorSignInUrl(metroUrl.hostname, ports));
registerRootComponent(createApp(services).RootComponent);
