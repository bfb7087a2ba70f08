import { renderIcon, type IconName } from './icons';
import type { PageText } from './text';

/** One form for each step. The page's script shows one at a time, starting with the phone step. */
export function renderSteps(text: PageText, isEmailEnabled: boolean): string {
  return [
    renderPhoneStep(text, isEmailEnabled),
    isEmailEnabled ? renderEmailStep(text) : '',
    renderCodeStep(text),
    renderPasskeyStep(text),
    renderReturnStep(text),
  ].join('');
}

export function renderInvalidLinkNotice({ invalidLinkTitle, errors }: PageText): string {
  const heading = renderHeading('alert', invalidLinkTitle, errors.invalid_request);
  return `<section class="notice invalid-link">${heading}</section>`;
}

function renderPhoneStep({ phone, actions }: PageText, isEmailEnabled: boolean): string {
  const emailButton = renderMethodButton('use-email', 'email', actions.useEmail);
  return `<form id="phone-step" novalidate>
    ${renderHeading('phone', phone.title, phone.message)}
    <label for="phone-input">${phone.label}</label>
    <div class="phone-field">
      <span aria-hidden="true">+91</span>
      <input id="phone-input" type="tel" autocomplete="tel-national" aria-describedby="phone-error">
    </div>
    <p id="phone-error" role="alert"></p>
    <button id="phone-submit" class="primary">${actions.sendCode}</button>
    <div class="methods" data-label="${actions.or}">
      ${isEmailEnabled ? emailButton : ''}
      ${renderMethodButton('use-passkey', 'fingerprint', actions.usePasskey)}
    </div>
    <small>${phone.notice}</small>
  </form>`;
}

function renderEmailStep({ email, actions }: PageText): string {
  return `<form id="email-step" novalidate hidden>
    ${renderHeading('email', email.title, email.message)}
    <label for="email-input">${email.label}</label>
    <input id="email-input" type="email" autocomplete="email" aria-describedby="email-error">
    <p id="email-error" role="alert"></p>
    <button id="email-submit" class="primary">${actions.sendCode}</button>
    <div class="methods" data-label="${actions.or}">
      ${renderMethodButton('use-phone', 'phone', actions.usePhone)}
    </div>
  </form>`;
}

function renderCodeStep({ code }: PageText): string {
  const message = `${code.message} <strong id="code-recipient" dir="ltr"></strong>`;
  return `<form id="code-step" novalidate hidden>
    ${renderHeading('code', code.title, message)}
    <label for="code-input">${code.label}</label>
    <input id="code-input" inputmode="numeric" autocomplete="one-time-code" placeholder="••••••"
      aria-describedby="code-error">
    <p id="code-error" role="alert"></p>
    <button id="code-submit" class="primary">${code.verify}</button>
    <button id="resend-code" type="button">${code.resend} <span id="resend-delay"></span></button>
    <button id="change-recipient" type="button">${code.changeRecipient}</button>
  </form>`;
}

function renderPasskeyStep({ passkey }: PageText): string {
  return `<form id="passkey-step" class="notice" hidden>
    ${renderHeading('fingerprint', passkey.title, passkey.message)}
    <p id="passkey-error" role="alert"></p>
    <button id="passkey-submit" class="primary">${passkey.create}</button>
    <button id="skip-passkey" type="button">${passkey.skip}</button>
  </form>`;
}

function renderReturnStep({ done }: PageText): string {
  return `<form id="return-step" class="notice" hidden>
    ${renderHeading('check', done.title, done.message)}
    <p id="return-error" role="alert"></p>
    <button id="return-submit" class="primary">${done.openApp}</button>
  </form>`;
}

function renderHeading(icon: IconName, title: string, message: string): string {
  return `<div class="icon-tile">${renderIcon(icon)}</div>
    <h1 tabindex="-1">${title}</h1>
    <p class="message">${message}</p>`;
}

function renderMethodButton(id: string, icon: IconName, label: string): string {
  return `<button id="${id}" type="button" class="secondary">${renderIcon(icon)}${label}</button>`;
}
