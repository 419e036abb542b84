import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0) {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  /** Waits for a mail to `to` whose subject matches, and removes it from `mails`. */
  async function takeMail(to: string, subjectPattern: RegExp) {
    const mail = await vi.waitUntil(
      () => mails.find(candidate => candidate.to === to && subjectPattern.test(candidate.subject)),
      {
        timeout: 20_000,
        interval: 10,
      },
    );
    mails.splice(mails.indexOf(mail), 1);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails,
    takeMail,
    takeCode: async (to: string) => (await takeMail(to, /^\d{6} /)).subject.slice(0, 6),
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
