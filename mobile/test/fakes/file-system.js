import fs from 'node:fs';
import path from 'node:path';

import { phone } from './phone';

export class File {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
  text = async () => fs.readFileSync(this.uri, 'utf8');
  write = (text, { append } = {}) => fs.writeFileSync(this.uri, text, { flag: append ? 'a' : 'w' });
  delete = () => fs.rmSync(this.uri);
}

export const Paths = {
  get cache() {
    const uri = path.join(phone.folder, 'cache');
    return { uri, list: () => fs.readdirSync(uri).map((name) => new File(uri, name)) };
  },
};

/** The document picker copies what the learner picks into the cache. */
export async function getDocumentAsync() {
  if (!phone.pickedFile) {
    return { canceled: true, assets: null };
  }
  const { name, text } = phone.pickedFile;
  const copy = new File(Paths.cache, `picked-${name}`);
  copy.write(text);
  return { canceled: false, assets: [{ name, uri: copy.uri }] };
}

export async function shareAsync(uri) {
  phone.sharedFile = { name: path.basename(uri), text: await new File(uri).text() };
}
