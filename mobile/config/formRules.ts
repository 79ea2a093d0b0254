import { ref, string, type StringSchema } from 'yup';
import { EMAIL_PATTERN } from '@fivefold/core/email';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from '@fivefold/core/limits';
import { isRealDay } from '@fivefold/core/schoolClock';

const tooLong = (limit: number): string => `Use ${limit} characters or fewer`;

export function filledText(limit: number, whenEmpty: string): StringSchema<string> {
  return string().trim().required(whenEmpty).max(limit, tooLong(limit));
}

export const emailRule = filledText(MAX_LENGTH.email, 'Type your school email').matches(
  EMAIL_PATTERN,
  {
    message: 'That doesn’t look like an email address',
    excludeEmptyString: true,
  },
);

export const passwordRule = string()
  .required('Type your password')
  .max(MAX_LENGTH.password, tooLong(MAX_LENGTH.password));

export const newPasswordRules = {
  password: passwordRule.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
  again: string()
    .defined()
    .oneOf([ref('password')], 'The two passwords don’t match'),
};

/** A day as YYYY-MM-DD, or null for none. */
export const dayRule = string()
  .nullable()
  .defined()
  .test('real', 'That isn’t a real date', (day) => day === null || isRealDay(day));
