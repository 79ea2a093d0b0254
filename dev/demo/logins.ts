export const DEMO_PASSWORD = 'five-petals-demo';

export const LOGINS = {
  maya: { email: 'maya@larkfield.example', about: 'two past Reports and an open cycle' },
  noah: { email: 'noah@larkfield.example', about: 'a new student' },
  priya: { email: 'priya@harbour.example', about: 'her school has no open cycle' },
  sam: { email: 'sam@larkfield.example', about: 'on no roster' },
};

/** The tenant that the stand-in for Microsoft says everyone belongs to. */
export const DEMO_TENANT = '5f5f5f5f-0000-4000-8000-000000000005';
