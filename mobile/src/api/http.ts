import { LearnerError } from '@vocab/core/learner-error';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import Constants from 'expo-constants';

/** Empty in the browser build, which the server itself serves. */
export const SERVER_ADDRESS: string = Constants.expoConfig?.extra?.apiBaseUrl ?? '';

const TIMEOUT_MS = 20_000;
// A proxy's way of saying that the server behind it is down.
const GATEWAY_STATUSES = [502, 504];

/** No answer came: the device is offline, or the server is down or too slow. */
export class UnreachableError extends LearnerError {
  constructor() {
    super('The server can’t be reached. Check your connection and try again.');
  }
}

export class ReplyError extends LearnerError {
  constructor(
    message: string,
    readonly status: number,
    readonly retryAfterMs: number | null,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, status: number): boolean {
  return error instanceof ReplyError && error.status === status;
}

function retryAfterMs(header: unknown): number | null {
  if (typeof header !== 'string') {
    return null;
  }
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(wait) ? null : Math.max(0, wait);
}

function translate(error: unknown): never {
  if (!isAxiosError<{ error?: unknown } | null>(error)) {
    throw error;
  }
  const { response } = error;
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    throw new UnreachableError();
  }
  const message =
    typeof response.data?.error === 'string' ? response.data.error : 'The server had a problem. Try again.';
  throw new ReplyError(message, response.status, retryAfterMs(response.headers['retry-after']));
}

export function createClient(): AxiosInstance {
  const client = axios.create({
    baseURL: SERVER_ADDRESS,
    timeout: TIMEOUT_MS,
    // React Native sends cookies unless told not to.
    withCredentials: false,
  });
  client.interceptors.response.use(undefined, translate);
  return client;
}
