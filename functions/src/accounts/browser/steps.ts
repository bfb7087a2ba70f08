import type { SignInErrorReason } from '@domain/accounts/signInError';

import { getElement } from './elements';
import { getErrorReason } from './getErrorReason';
import { pageConfig } from './pageConfig';

type StepName = 'phone' | 'email' | 'code' | 'passkey' | 'return';
type Action = () => Promise<void> | void;

const FIELD_ERROR_REASONS: (SignInErrorReason | null)[] = [
  'invalid_phone_number',
  'invalid_email',
  'incomplete_code',
  'wrong_code',
];

let currentStep: StepName = 'phone';

export function showStep(step: StepName): void {
  showError(null);
  getElement(`${currentStep}-step`).hidden = true;
  currentStep = step;
  const form = getElement(`${step}-step`);
  form.hidden = false;
  (form.querySelector('input') ?? form.querySelector('h1'))?.focus();
}

/** Sets what the form of `step` does, in place of any earlier action. */
export function setSubmitAction(step: StepName, action: Action): void {
  getElement(`${step}-step`).onsubmit = (event) => {
    event.preventDefault();
    void runAction(getElement(`${step}-submit`), action);
  };
}

export function setClickAction(buttonId: string, action: Action): void {
  const button = getElement(buttonId);
  button.onclick = () => void runAction(button, action);
}

export function submitStep(step: StepName): void {
  getElement(`${step}-submit`).click();
}

/** Shows a spinner in `button` and ignores it while `action` runs, then shows any failure. */
async function runAction(button: HTMLElement, action: Action): Promise<void> {
  if (button.hasAttribute('aria-busy')) return;
  button.setAttribute('aria-busy', 'true');
  showError(null);
  try {
    await action();
  } catch (error) {
    const reason = getErrorReason(error);
    if (reason === 'unknown') console.error(error);
    if (reason === 'session_expired') showStep('phone');
    showError(reason);
  } finally {
    button.removeAttribute('aria-busy');
  }
}

function showError(reason: SignInErrorReason | null): void {
  getElement(`${currentStep}-error`).textContent = reason && pageConfig.errorMessages[reason];
  const input = getElement(`${currentStep}-step`).querySelector('input');
  input?.setAttribute('aria-invalid', String(FIELD_ERROR_REASONS.includes(reason)));
}
