import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  smtpUrl: string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that passes each message to `onMail`. */
export async function startSmtpInbox(onMail: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        session.envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        done();
      }, done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
