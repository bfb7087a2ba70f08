// The hosted sign-in page's script, connected to the Auth emulator.
import { connectAuthEmulator } from 'firebase/auth';

import { DEFAULT_PORTS, getPorts } from '@dev/ports';
import { createPageAuth } from '@functions/accounts/browser/phoneSignIn';
import { startSignInPage } from '@functions/accounts/browser/startSignInPage';

const ports = getPorts(Number(location.port) - DEFAULT_PORTS.functions);
const auth = createPageAuth();
connectAuthEmulator(auth, `http://${location.hostname}:${ports.auth}`, { disableWarnings: true });
startSignInPage(auth);
