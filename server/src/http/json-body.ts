import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import type * as z from 'zod';

const SMALL_BODY_BYTES = 4096;
const utf8 = new TextDecoder();

export function limitBody(maxBytes: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize: maxBytes,
    onError: (c) => c.json({ error: `The request is larger than ${Math.round(maxBytes / 1024)} KB.` }, 413),
  });
  // Node enforces a declared length, and trusting it spares every small request the cost of a web stream.
  return (c, next) => (Number(c.req.header('Content-Length')) <= maxBytes ? next() : limit(c, next));
}

/** Building a web Request only to read it is a third of the cost of a small call, so those read Node's own. */
async function parseBody(c: Context): Promise<unknown> {
  const incoming = (c.env as HttpBindings | undefined)?.incoming;
  if (incoming && Number(incoming.headers['content-length']) <= SMALL_BODY_BYTES) {
    return JSON.parse(utf8.decode(Buffer.concat(await incoming.toArray())));
  }
  return c.req.json();
}

/** The request's body, or a 400 that says what is wrong with it. */
export async function readJson<Schema extends z.ZodType>(
  c: Context,
  schema: Schema,
): Promise<z.output<Schema>> {
  const body: unknown = await parseBody(c).catch(() => {
    throw new HTTPException(400, { message: 'The request body is not valid JSON.' });
  });
  return checked(body, schema);
}

export function readQuery<Schema extends z.ZodType>(c: Context, schema: Schema): z.output<Schema> {
  return checked(c.req.query(), schema);
}

function checked<Schema extends z.ZodType>(input: unknown, schema: Schema): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new HTTPException(400, { message: `${issue?.path.join('.') || 'body'}: ${issue?.message}` });
  }
  return result.data;
}
