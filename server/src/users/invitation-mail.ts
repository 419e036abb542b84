import type { User } from '@rondel/domain';
import type { MailContent } from '../mail/mailer.js';

export function buildInvitationMail(
  user: User,
  organisationName: string,
  consoleUrl: string,
): MailContent {
  const isAdmin = user.role === 'admin';
  if (user.locale === 'fr') {
    return {
      subject: `${organisationName} vous invite sur Rondel`,
      text: [
        `Bonjour ${user.displayName},`,
        `${organisationName} utilise Rondel pour ses formulaires de terrain et ses plans d’action.`,
        `Ouvrez l’application Rondel sur votre téléphone et saisissez ${user.email}. Vous recevrez un code de connexion ; il n’y a pas de mot de passe.`,
        ...(isAdmin ? [`Votre console d’administration : ${consoleUrl}`] : []),
      ].join('\n\n'),
    };
  }
  return {
    subject: `${organisationName} invited you to Rondel`,
    text: [
      `Hello ${user.displayName},`,
      `${organisationName} uses Rondel for its field forms and action plans.`,
      `Open the Rondel app on your phone and enter ${user.email}. You will get a sign-in code; there is no password.`,
      ...(isAdmin ? [`Your administration console: ${consoleUrl}`] : []),
    ].join('\n\n'),
  };
}
