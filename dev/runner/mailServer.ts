import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type Ports } from '../ports';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

/**
 * Starts an SMTP server that keeps mail in memory, and an HTTP inbox where `GET /?to=<address>`
 * returns that address's mail, oldest first. Returns a function that stops both.
 */
export async function startMailServer(
  ports: Ports,
  onMail?: (mail: ReceivedMail) => void,
): Promise<() => void> {
  const mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { recipient: address, subject, text };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  // A client that resets its connection raises this event, which is fatal without a listener.
  smtpServer.on('error', (error) => console.warn(`SMTP server: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? '/', 'http://inbox').searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(mails.filter((mail) => mail.recipient === recipient)));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(inboxServer.listen(ports.inbox, LOOPBACK_HOST), 'listening'),
  ]);
  return () => {
    smtpServer.close();
    inboxServer.close();
  };
}
