import { SignInScreen } from './SignInScreen';

export const accountRoutes = { SignIn: SignInScreen };
