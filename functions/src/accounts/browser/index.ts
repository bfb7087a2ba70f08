import { createPageAuth } from './phoneSignIn';
import { startSignInPage } from './startSignInPage';

startSignInPage(createPageAuth());
