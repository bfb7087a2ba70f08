import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type IconName } from '@/components/ui/primitives';
import type { Tone } from '@/constants/colors';
import type { SignInFailure } from '@/lib/signIn/signInFlow';

const APPEARANCES: Record<SignInFailure, { tone: Tone; icon: IconName }> = {
  cancelled: { tone: 'info', icon: 'information-outline' },
  refused: { tone: 'error', icon: 'alert-circle-outline' },
  timedOut: { tone: 'warning', icon: 'timer-sand' },
  unreachable: { tone: 'warning', icon: 'cloud-off-outline' },
};

export function SignInFailureBanner({ failure }: { failure: SignInFailure }): ReactNode {
  const { t } = useTranslation();
  return <Banner {...APPEARANCES[failure]} message={t(`account.signIn.failures.${failure}`)} />;
}
