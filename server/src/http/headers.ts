import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";

export const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // SQLite runs as WebAssembly in a worker.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    // react-native-web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    // Picked photos and files are read through blob: and data: addresses.
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    fontSrc: [SELF, 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
  permissionsPolicy: { camera: ['self'], microphone: ['self'], geolocation: [] },
  xFrameOptions: 'DENY',
  // The server speaks plain http; this header is for whatever adds https in front of it.
  strictTransportSecurity: false,
});

/** Expo's development server serves the app from another port of the same machine. */
export const allowLocalOrigins = cors({
  origin: (origin) => (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin) ? origin : null),
  exposeHeaders: ['Retry-After'],
});

export const noStore: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
};
