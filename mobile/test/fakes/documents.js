// The file system, with the documents folder that outlasts a cleared cache.
import fs from 'node:fs';
import path from 'node:path';

import * as files from './file-system';
import { phone } from './phone';

export class File extends files.File {
  get exists() {
    return fs.existsSync(this.uri);
  }
}

export const Paths = {
  __proto__: files.Paths,
  get document() {
    return { uri: path.join(phone.folder, 'documents') };
  },
};
