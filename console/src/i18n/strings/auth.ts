export const en = {
  title: 'Rondel console',
  emailMessage: 'Enter your administrator address. We will email you a code.',
  codeMessage: 'If {{email}} has an account, a six-digit code is on its way.',
  emailLabel: 'Work email',
  codeLabel: 'Six-digit code',
  sendCode: 'Send code',
  signIn: 'Sign in',
  signOut: 'Sign out',
  changeEmail: 'Change email',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  invalid: {
    email: 'Enter a full email address, such as name@company.com.',
    code: 'Enter all six digits.',
  },
};

export const fr: typeof en = {
  title: 'Console Rondel',
  emailMessage: 'Saisissez votre adresse d’administrateur. Vous recevrez un code par e-mail.',
  codeMessage: 'Si {{email}} a un compte, un code à six chiffres est en route.',
  emailLabel: 'E-mail professionnel',
  codeLabel: 'Code à six chiffres',
  sendCode: 'Envoyer le code',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  changeEmail: 'Changer d’e-mail',
  resend: 'Renvoyer un code',
  resent: 'Un nouveau code est en route.',
  invalid: {
    email: 'Saisissez une adresse complète, comme nom@entreprise.fr.',
    code: 'Saisissez les six chiffres.',
  },
};
