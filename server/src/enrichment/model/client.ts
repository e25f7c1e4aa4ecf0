import * as z from 'zod';

export interface ModelSettings {
  url: string;
  name?: string;
  apiKey?: string;
  timeoutMs?: number;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface ChatRequest {
  messages: ChatMessage[];
  /** The JSON schema of the answer. */
  schema: object;
  temperature: number;
}

/** Resolves to the model's text. */
export type Chat = (request: ChatRequest) => Promise<string>;

/** The server can't be reached, is too slow, or refuses: nothing is wrong with the word. The message is safe to log. */
export class ModelUnavailableError extends Error {}

/** A 4B model on a slow CPU needs about a minute for a card. */
const TIMEOUT_MS = 120_000;
const MAX_TOKENS = 600;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

function completionsUrl(base: string): URL {
  const url = new URL(base);
  const path = url.pathname.replace(/\/+$/, '').replace(/\/chat\/completions$/, '');
  url.pathname = `${path || '/v1'}/chat/completions`;
  return url;
}

/** A client for the OpenAI-compatible API of llama.cpp, Ollama or vLLM. */
export function createChat(
  { url, name, apiKey, timeoutMs = TIMEOUT_MS }: ModelSettings,
  stop?: AbortSignal,
): Chat {
  return async ({ messages, schema, temperature }) => {
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    const timer = setTimeout(abort, timeoutMs);
    stop?.addEventListener('abort', abort);
    try {
      stop?.throwIfAborted();
      const response = await fetch(completionsUrl(url), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({
          model: name,
          messages,
          temperature,
          max_tokens: MAX_TOKENS,
          response_format: { type: 'json_schema', json_schema: { name: 'card', strict: true, schema } },
        }),
        redirect: 'error',
        signal: attempt.signal,
      });
      const body = await response.text();
      if (!response.ok) {
        throw new ModelUnavailableError(`it answered ${response.status}`);
      }
      return completionSchema.parse(JSON.parse(body)).choices[0]?.message.content ?? '';
    } catch (error) {
      if (error instanceof ModelUnavailableError) {
        throw error;
      }
      throw new ModelUnavailableError(
        attempt.signal.aborted ? 'it took too long' : 'no chat completion came back',
      );
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener('abort', abort);
    }
  };
}
