import type { Locale } from '@rondel/domain';
import type { MailContent } from '../mail/mailer.js';

export function buildSignInMail(
  locale: Locale,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  if (locale === 'fr') {
    return {
      subject: `${code} est votre code Rondel`,
      text: [
        `Votre code de connexion Rondel : ${code}`,
        `Il est valable ${lifetimeMinutes} minutes et ne sert qu’une fois.`,
        'Si vous ne l’avez pas demandé, ignorez ce message.',
      ].join('\n\n'),
    };
  }
  return {
    subject: `${code} is your Rondel code`,
    text: [
      `Your Rondel sign-in code: ${code}`,
      `It is valid for ${lifetimeMinutes} minutes and works once.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}
