import * as z from 'zod';

import { timeSchema } from '../records';

export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address such as name@example.com.').max(254));

export const codeSchema = z
  .string()
  // A code is often pasted with a space in it, or typed in full-width digits.
  .transform((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(
    z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of your code.`),
  );

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const planSchema = z.object({ proExpiresAt: timeSchema.nullable() });

/** Names one life of an account's cloud copy. It rises each time that the copy is wiped. */
export const generationSchema = z.int().nonnegative();

export const copyStateSchema = z.object({
  generation: generationSchema,
  /** Whether a device of an earlier generation may empty itself without asking. */
  followWipe: z.boolean(),
});
export type CopyState = z.infer<typeof copyStateSchema>;

export const standingSchema = planSchema.extend(copyStateSchema.shape);
export type Standing = z.infer<typeof standingSchema>;

export const sessionSchema = planSchema.extend({ token: z.string().min(1), generation: generationSchema });
export type Session = z.infer<typeof sessionSchema>;
