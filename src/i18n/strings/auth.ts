export const en = {
  tagline: 'Field forms and action plans',
  emailTitle: 'Sign in',
  emailMessage: 'Use the address that your administrator invited. We will email you a code.',
  emailLabel: 'Work email',
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  codeMessageStart: 'If ',
  codeMessageEnd: ' has an account, a six-digit code is on its way.',
  codeLabel: 'Six-digit code',
  signIn: 'Sign in',
  changeEmail: 'Change email',
  resend: 'Send a new code',
  resendIn: 'Resend in {{seconds}} s',
  finalUploadTitle: 'Sending your last work',
  finalUploadMessage:
    'Keep this phone connected until your pending work has been sent. You will then be signed out.',
  failures: {
    invalid_request: 'Enter a full email address, such as name@company.com.',
    incomplete_code: 'Enter all six digits.',
    invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
    too_many_attempts: 'Too many wrong codes. Send a new code to try again.',
    rate_limited: 'Too many codes were requested. Try again in an hour.',
    unreachable: 'Rondel cannot be reached. Check your connection and try again.',
    storage_failed:
      'This phone could not save your sign-in. Free some storage, then send a new code.',
    plan_lapsed:
      'Your organisation’s subscription has ended. Ask your administrator to contact Rondel sales.',
    user_removed: 'Your account has been removed. Ask your administrator if you still need access.',
    offline_too_long:
      'This phone has been offline for 14 days. Sign in again; your work is still here.',
    auth_session_ended: 'You have been signed out. Sign in again; your unsent work is still here.',
  },
};

export const fr: typeof en = {
  tagline: 'Formulaires de terrain et plans d’action',
  emailTitle: 'Connexion',
  emailMessage:
    'Utilisez l’adresse invitée par votre administrateur. Vous recevrez un code par e-mail.',
  emailLabel: 'E-mail professionnel',
  sendCode: 'Envoyer le code',
  codeTitle: 'Saisissez votre code',
  codeMessageStart: 'Si ',
  codeMessageEnd: ' a un compte, un code à six chiffres est en route.',
  codeLabel: 'Code à six chiffres',
  signIn: 'Se connecter',
  changeEmail: 'Changer d’e-mail',
  resend: 'Renvoyer un code',
  resendIn: 'Renvoi dans {{seconds}} s',
  finalUploadTitle: 'Envoi de votre dernier travail',
  finalUploadMessage:
    'Gardez ce téléphone connecté jusqu’à la fin de l’envoi. Vous serez ensuite déconnecté.',
  failures: {
    invalid_request: 'Saisissez une adresse complète, comme nom@entreprise.fr.',
    incomplete_code: 'Saisissez les six chiffres.',
    invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    too_many_attempts: 'Trop de codes incorrects. Demandez un nouveau code pour réessayer.',
    rate_limited: 'Trop de codes ont été demandés. Réessayez dans une heure.',
    unreachable: 'Rondel est injoignable. Vérifiez votre connexion et réessayez.',
    storage_failed:
      'Ce téléphone n’a pas pu enregistrer votre connexion. Libérez de l’espace, puis demandez un autre code.',
    plan_lapsed:
      'L’abonnement de votre organisation a pris fin. Demandez à votre administrateur de contacter le service commercial de Rondel.',
    user_removed:
      'Votre compte a été retiré. Contactez votre administrateur si vous avez encore besoin d’un accès.',
    offline_too_long:
      'Ce téléphone est hors ligne depuis 14 jours. Reconnectez-vous\u00A0; votre travail est conservé.',
    auth_session_ended:
      'Vous avez été déconnecté. Reconnectez-vous\u00A0; votre travail non envoyé est conservé.',
  },
};
