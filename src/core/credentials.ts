import * as z from 'zod';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;

export const PASSWORD_ADVICE = `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`;

export const typedEmail = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, 'Enter an email address like name@example.com.');

export const typedPassword = z.string().min(1, 'Enter your password.');

export const typedNewPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const typedCode = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8-digit code from the email.');
