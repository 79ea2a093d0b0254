/** The keyboard and password-manager hints that each kind of field needs. */

export const EMAIL_FIELD = {
  label: 'School email',
  icon: 'email-outline',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
