import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useAppStore } from '@/hooks/useRuntime';

import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { SafetyStep } from './SafetyStep';

const STEPS = [LanguageStep, SafetyStep, LocationStep];

export function OnboardingScreen(): ReactNode {
  const completeOnboarding = useAppStore('settings', (state) => state.completeOnboarding);
  const [stepIndex, setStepIndex] = useState(0);
  const goBack = useCallback(() => setStepIndex((index) => index - 1), []);
  useBackHandler(stepIndex > 0, goBack);

  function goForward(): void {
    if (stepIndex === STEPS.length - 1) completeOnboarding();
    else setStepIndex(stepIndex + 1);
  }

  const Step = STEPS[stepIndex];
  return <Step progress={{ stepIndex, stepCount: STEPS.length, goBack, goForward }} />;
}
