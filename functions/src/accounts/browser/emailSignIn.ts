import { callApi } from './callApi';
import { startCodeStep } from './codeStep';
import { getInput } from './elements';
import { pageConfig } from './pageConfig';
import { setClickAction, setSubmitAction, showStep } from './steps';

export function setUpEmailSignIn(): void {
  setClickAction('use-email', () => showStep('email'));
  setClickAction('use-phone', () => showStep('phone'));
  setSubmitAction('email', () => {
    const email = getInput('email').value;
    return startCodeStep('email', { email }, async () => {
      await callApi('sendEmailCode', { email, language: pageConfig.language });
      return (code) => callApi('verifyEmailCode', { email, code });
    });
  });
}
