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

const localCors = cors({
  origin: (origin) => (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin) ? origin : null),
  exposeHeaders: ['Retry-After'],
});

/** Expo's development server serves the app from another port of the same machine. */
export const allowLocalOrigins: MiddlewareHandler = (c, next) => {
  // The middleware turns every reply into a web stream, which phones and the app's own pages need not pay for.
  const isCrossOrigin = c.req.header('Origin') && c.req.header('Sec-Fetch-Site') !== 'same-origin';
  return isCrossOrigin ? localCors(c, next) : next();
};

export const noStore: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
};
