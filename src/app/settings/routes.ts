import { CreditsScreen } from './CreditsScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SafetyScreen } from './SafetyScreen';

export const settingsRoutes = {
  Credits: CreditsScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
  Safety: SafetyScreen,
};
