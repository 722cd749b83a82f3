import { z } from 'zod';

export const MIN_MASTER_PASSWORD_LENGTH = 10;

/** Counts code points, so an emoji is one character. */
export function hasMinimumLength(password: string, minLength: number): boolean {
  return [...password.normalize('NFC')].length >= minLength;
}

/** The rules of a form in which a new password is typed twice. */
export function createNewPasswordSchema(minLength: number) {
  return z
    .object({
      password: z.string().refine((password) => hasMinimumLength(password, minLength)),
      repeatedPassword: z.string(),
    })
    .refine(
      ({ password, repeatedPassword }) => password.normalize('NFC') === repeatedPassword.normalize('NFC'),
      { path: ['repeatedPassword'] },
    );
}

export type NewPasswordValues = z.infer<ReturnType<typeof createNewPasswordSchema>>;
