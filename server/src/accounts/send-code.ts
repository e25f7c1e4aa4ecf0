import type { Settings } from '../settings';
import { CODE_LIFE_MINUTES } from './codes';

export type SendCode = (email: string, code: string) => Promise<void>;

/** Shorter than the app's own wait, so that the learner is told the cause. */
const MAIL_TIMEOUT_MS = 8000;

export function createCodeSender({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): SendCode {
  if (!SMTP_URL) {
    return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  }
  const address = MAIL_FROM ?? `no-reply@${new URL(SMTP_URL).hostname}`;
  return async (email, code) => {
    const { createTransport } = await import('nodemailer');
    await createTransport({
      url: SMTP_URL,
      connectionTimeout: MAIL_TIMEOUT_MS,
      greetingTimeout: MAIL_TIMEOUT_MS,
      socketTimeout: MAIL_TIMEOUT_MS,
    }).sendMail({
      from: { name: 'AI Vocabulary', address },
      to: { name: '', address: email },
      subject: 'Your AI Vocabulary sign-in code',
      text: `Your code is ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
    });
  };
}
