import axios from 'axios';

const POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 20_000;

export const CODE_SUBJECT_PATTERN = /^\d{6} /;

export interface InboxMail {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Returns the mail that MailDev holds, oldest first. */
export async function listMails(inboxUrl: string): Promise<InboxMail[]> {
  return (await axios.get<InboxMail[]>(`${inboxUrl}/api/email`)).data;
}

/** Waits for a mail to `email` whose subject matches, and deletes it from the inbox. */
async function takeMail(
  inboxUrl: string,
  email: string,
  subjectPattern: RegExp,
): Promise<InboxMail> {
  const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const mail = (await listMails(inboxUrl)).find(
      ({ to, subject }) => to[0]?.address === email && subjectPattern.test(subject),
    );
    if (mail) {
      await axios.delete(`${inboxUrl}/api/email/${mail.id}`);
      return mail;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Mail did not arrive: email=${email}, subjectPattern=${subjectPattern}`);
}

export async function takeSignInCode(inboxUrl: string, email: string): Promise<string> {
  return (await takeMail(inboxUrl, email, CODE_SUBJECT_PATTERN)).subject.slice(0, 6);
}
