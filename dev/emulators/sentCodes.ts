import { DEV_PROJECT_ID, type DevPorts } from '@dev/ports';
import type { ReceivedEmail } from '@dev/smtp/startSmtpServer';

export interface SentCode {
  recipient: string;
  code: string;
}

/** The unused SMS codes of the Auth emulator, oldest first. */
export async function fetchSmsCodes(host: string, ports: DevPorts): Promise<SentCode[]> {
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/verificationCodes`,
  );
  const body: { verificationCodes: { phoneNumber: string; code: string }[] } =
    await response.json();
  return body.verificationCodes.map(({ phoneNumber, code }) => ({ recipient: phoneNumber, code }));
}

/** The e-mails of the local SMTP server, oldest first, each with the code in its subject. */
export async function fetchEmailCodes(
  host: string,
  ports: DevPorts,
): Promise<(SentCode & ReceivedEmail)[]> {
  const response = await fetch(`http://${host}:${ports.inbox}`);
  const emails: ReceivedEmail[] = await response.json();
  return emails.map((email) => ({ ...email, code: email.subject.replace(/\D/g, '') }));
}
