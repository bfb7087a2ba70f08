import type { Auth } from 'firebase/auth';

import { setUpEmailSignIn } from './emailSignIn';
import { loadFonts } from './loadFonts';
import { pageConfig } from './pageConfig';
import { setUpPasskeySignIn } from './passkeySignIn';
import { setUpPhoneSignIn } from './phoneSignIn';

export function startSignInPage(auth: Auth): void {
  setUpPhoneSignIn(auth);
  setUpPasskeySignIn();
  if (pageConfig.isEmailEnabled) setUpEmailSignIn();
  loadFonts();
}
