export const en = {
  appName: 'Vaaro',
  title: 'Sign in to Vaaro',
  invalidLinkTitle: 'This link does not work',
  actions: {
    sendCode: 'Send code',
    or: 'or',
    usePhone: 'Use mobile number',
    useEmail: 'Use e-mail',
    usePasskey: 'Use a passkey',
  },
  phone: {
    title: 'Sign in with your number',
    message: 'We will send you a 6-digit code by SMS.',
    label: 'Mobile number',
    notice:
      'Other drivers never see your number. Google uses it to send the code and to stop misuse. This page is protected by reCAPTCHA.',
  },
  email: {
    title: 'Sign in with your e-mail',
    message: 'We will e-mail you a 6-digit code.',
    label: 'E-mail address',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent it to',
    label: '6-digit code',
    verify: 'Verify',
    resend: 'Send the code again',
    changeRecipient: 'Not yours? Change it',
  },
  passkey: {
    title: 'Skip the code next time',
    message:
      'With a passkey you sign in with this phone’s fingerprint or screen lock. Make one only on your own phone.',
    create: 'Create a passkey',
    skip: 'Not now',
  },
  done: {
    title: 'You are verified',
    message: 'If Vaaro does not open by itself, tap the button.',
    openApp: 'Open Vaaro',
  },
  errors: {
    invalid_request: 'Close this page and tap Sign in again in the Vaaro app.',
    invalid_phone_number: 'Enter a 10-digit Indian mobile number.',
    invalid_email: 'Enter a full e-mail address, like name@example.com.',
    incomplete_code: 'Enter all 6 digits of the code.',
    wrong_code: 'That code is not right. Check it and try again.',
    code_expired: 'That code no longer works. Send a new one.',
    session_expired: 'This sign-in has run out. Please start again.',
    passkey_rejected: 'That passkey did not work. You can sign in without it.',
    passkey_cancelled: 'No passkey was used. You can sign in without one.',
    rate_limited: 'Too many tries. Try again later.',
    send_failed: 'We could not send the code. Try again in a little while.',
    network_failed: 'No connection. Check your internet and try again.',
    unknown: 'Something went wrong. Try again.',
  },
  mail: {
    formatSubject: (code: string): string => `${code} is your Vaaro code`,
    formatBody: (code: string, minutes: number): string =>
      `Enter ${code} to sign in to Vaaro. The code works for ${minutes} minutes. Do not share it.\n\nIf you did not ask for it, ignore this e-mail.`,
  },
};
