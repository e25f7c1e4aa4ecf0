// Stands where the network would, below the app's own HTTP client, so that no test opens a socket.
import { EMPTY_CARD } from '@vocab/core/card';
import { AxiosError } from 'axios';

export const server = {};

export const cardFor = (headword, changes) => ({
  ...EMPTY_CARD,
  headword,
  status: 'ready',
  source: 'library',
  suggestions: [],
  definitions: [`(noun) the meaning of ${headword}`],
  mnemonic: `A hook for ${headword}.`,
  ...changes,
});

export const healthy = ({ headwords }) => ({ data: { words: headwords.map((word) => cardFor(word)) } });
export const offline = () => null;

export function resetServer() {
  Object.assign(server, { requests: [], reply: healthy });
}

export async function adapter(config) {
  const body = JSON.parse(config.data ?? 'null');
  server.requests.push({ config, body });
  const reply = await server.reply(body);
  if (!reply) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const { status = 200, headers = {}, data = {} } = reply;
  const response = { status, headers, config, data: typeof data === 'string' ? data : JSON.stringify(data) };
  if (!config.validateStatus(status)) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}
