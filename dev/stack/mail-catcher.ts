import { mkdir, rm } from 'node:fs/promises';

import { packageProgram } from '../../scripts/shell/programs';
import { freePort, LOOPBACK } from './ports';
import { startService, type Service } from './service';
import { waitUntil } from './wait-until';

export interface MailCatcher extends Service {
  smtpUrl: string;
  mailboxUrl: string;
}

/** The code, link and token are empty in a mail that only gives news. */
export interface Mail {
  id: string;
  read: boolean;
  subject: string;
  text: string;
  html?: string;
  code: string;
  link: string;
  token: string;
}

/** A real SMTP server that delivers nothing, with a web page that shows what it caught. It starts empty. */
export async function startMailCatcher(mailDir: string, mailboxPort: number): Promise<MailCatcher> {
  await rm(mailDir, { recursive: true, force: true });
  await mkdir(mailDir, { recursive: true });
  const smtpPort = await freePort();
  const mailboxUrl = `http://localhost:${mailboxPort}`;
  const service = await startService({
    name: 'The mail catcher',
    command: [packageProgram('maildev')],
    env: {
      ...process.env,
      MAILDEV_IP: LOOPBACK,
      MAILDEV_SMTP_PORT: String(smtpPort),
      MAILDEV_WEB_PORT: String(mailboxPort),
      MAILDEV_MAIL_DIRECTORY: mailDir,
    },
    readyUrl: `${mailboxUrl}/healthz`,
  });
  return { ...service, smtpUrl: `smtp://${LOOPBACK}:${smtpPort}`, mailboxUrl };
}

/** All that has arrived for an address so far, oldest first. */
export async function mailsTo({ mailboxUrl }: { mailboxUrl: string }, address: string): Promise<Mail[]> {
  const response = await fetch(`${mailboxUrl}/email?envelope.to.address=${encodeURIComponent(address)}`);
  const caught = (await response.json()) as Omit<Mail, 'code' | 'link' | 'token'>[];
  return caught.map((mail) => {
    const link = /https?:\/\/\S+\/mail-link\S+/.exec(mail.text)?.[0] ?? '';
    const token = link && (new URL(link).searchParams.get('token') ?? '');
    return { ...mail, code: /Code: (\d+)/.exec(mail.text)?.[1] ?? '', link, token };
  });
}

/** Waits for the oldest unread mail to an address, and marks it read. */
export async function nextMail(mailbox: { mailboxUrl: string }, address: string): Promise<Mail> {
  const findUnreadMail = async (): Promise<Mail | undefined> =>
    (await mailsTo(mailbox, address)).find(({ read }) => !read);
  const mail = await waitUntil(findUnreadMail, `a mail to ${address}`);
  await fetch(`${mailbox.mailboxUrl}/email/${mail.id}`, { method: 'HEAD' });
  return mail;
}
