import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SignInScreen } from './SignInScreen';

export const accountRoutes = { SignIn: SignInScreen, DeleteAccount: DeleteAccountScreen };
