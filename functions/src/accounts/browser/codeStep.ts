import { maskContact, parseVerificationCode, type Contact } from '@domain/accounts/contact';
import { SignInError } from '@domain/accounts/signInError';
import { SECOND_MS } from '@domain/time';
import type { SignInSession } from '@functions/accounts/pageApi';

import { getElement, getInput } from './elements';
import { offerPasskey } from './passkeySignIn';
import { setClickAction, setSubmitAction, showStep, submitStep } from './steps';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Checks a code against one sent message. */
export type CodeVerifier = (code: string) => Promise<SignInSession>;

let countdownTimer: number | undefined;

/** Sends a code to the `recipient` that was entered in `sourceStep`, and asks for that code. */
export async function startCodeStep(
  sourceStep: 'phone' | 'email',
  recipient: Contact,
  sendCode: () => Promise<CodeVerifier>,
): Promise<void> {
  let verifyCode = await sendCode();
  const codeInput = getInput('code');

  setSubmitAction('code', async () => {
    const code = parseVerificationCode(codeInput.value);
    if (!code) throw new SignInError('incomplete_code');
    await offerPasskey(await verifyCode(code));
  });
  codeInput.oninput = () => {
    if (parseVerificationCode(codeInput.value)) submitStep('code');
  };
  setClickAction('resend-code', async () => {
    verifyCode = await sendCode();
    showEmptyCodeStep();
  });
  setClickAction('change-recipient', () => showStep(sourceStep));

  getInput(sourceStep).value = '';
  getElement('code-recipient').textContent = maskContact(recipient);
  showEmptyCodeStep();
}

function showEmptyCodeStep(): void {
  getInput('code').value = '';
  updateResendCountdown(Date.now() + RESEND_DELAY_MS);
  showStep('code');
}

// Counts against the clock, because timers pause while the driver reads the SMS in another app.
function updateResendCountdown(resendAt: number): void {
  const remainingSeconds = Math.ceil((resendAt - Date.now()) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;
  getElement<HTMLButtonElement>('resend-code').disabled = isWaiting;
  const delay = getElement('resend-delay');
  delay.hidden = !isWaiting;
  delay.textContent = `0:${String(remainingSeconds).padStart(2, '0')}`;
  window.clearTimeout(countdownTimer);
  if (isWaiting) countdownTimer = window.setTimeout(updateResendCountdown, SECOND_MS, resendAt);
}
