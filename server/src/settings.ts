import { resolve } from 'node:path';

import envPaths from 'env-paths';
import * as z from 'zod';

import { StartupError } from './startup-error';

export const COMMAND = 'ai-vocabulary-learning';

const DEFAULT_DATA_DIR = envPaths(COMMAND, { suffix: '' }).data;

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
}

function address(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional();
}

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(4600).describe('Port to listen on (4600); 0 takes any free one'),
  HOST: z
    .string()
    .default('127.0.0.1')
    .describe('Address to listen on (127.0.0.1); 0.0.0.0 lets phones connect'),
  PROXIES: wholeNumber(0, 10)
    .default(0)
    .describe('Proxies in front (0) that add to X-Forwarded-For, which rate limits then go by'),
  DATA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .default(DEFAULT_DATA_DIR)
    .describe(`Folder of the embedded database (${DEFAULT_DATA_DIR})`),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@localhost/vocabulary')
    .optional()
    .describe('PostgreSQL to use in place of the embedded database'),
  MODEL_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1').describe(
    'OpenAI-compatible model server that writes cards for words outside the library',
  ),
  MODEL_NAME: z.string().optional().describe('Model to ask that server for'),
  MODEL_API_KEY: z.string().optional().describe("That server's key, if it wants one"),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').describe(
    'Mail server for sign-in codes; without one they are printed here',
  ),
  MAIL_FROM: z
    .email('must be an email address')
    .optional()
    .describe("Sender of those codes (no-reply at SMTP_URL's host)"),
  AI_STAND_IN: z
    .enum(['ok', 'slow', 'offline', 'error'], 'must be ok, slow, offline or error')
    .optional()
    .describe('Answer /ai with fixed JSON, for tests: ok, slow, offline or error'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Errors name the setting but not its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = settingsSchema.safeParse(given);
  if (!result.success) {
    throw new StartupError(
      result.error.issues.map(({ path, message }) => `${path.join('')} ${message}.`).join('\n'),
    );
  }
  return result.data;
}

export function describeSettings(): string {
  return Object.entries(settingsSchema.shape)
    .map(([name, schema]) => `  ${name.padEnd(15)}${schema.description}`)
    .join('\n');
}
