import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { RunningServer } from '@dev/childProcess';
import type { DevPorts } from '@dev/ports';

export interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
}

/** Accepts all mail on `ports.smtp` and delivers none. `ports.inbox` lists it as JSON, in order. */
export async function startSmtpServer(host: string, ports: DevPorts): Promise<RunningServer> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      emails.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, subject, text })));
      acknowledge();
    },
  });
  smtpServer.on('error', (error) => console.error('SMTP server error:', error.message));
  const inboxServer = createServer((_request, response) => {
    const headers = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' };
    response.writeHead(200, headers).end(JSON.stringify(emails));
  });

  // Unreferenced, so that a failed start of another server still ends the process.
  await once(smtpServer.listen(ports.smtp, '127.0.0.1').unref(), 'listening');
  await once(inboxServer.listen(ports.inbox, host).unref(), 'listening');
  return {
    async stop() {
      inboxServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
