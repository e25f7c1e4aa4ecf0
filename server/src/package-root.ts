import { fileURLToPath } from 'node:url';

// This file (server/src) and the bundle (dist/server) both sit two folders below the root.
export const PACKAGE_ROOT = fileURLToPath(new URL('../../', import.meta.url));
