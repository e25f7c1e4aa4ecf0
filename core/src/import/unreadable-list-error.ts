import { LearnerError } from '../learner-error';
import { MAX_IMPORT_BYTES } from '../limits';

export const TOO_LARGE_TEXT = `This list is larger than ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it into smaller parts and import them one at a time.`;

/** Text or a file that can't be read as a list at all. The message is written for the learner. */
export class UnreadableListError extends LearnerError {
  override name = 'UnreadableListError';
}
