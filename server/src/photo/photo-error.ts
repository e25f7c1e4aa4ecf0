/** A photo that is refused. The message is written for the learner. */
export class PhotoError extends Error {
  constructor(
    readonly status: 400 | 413 | 415 | 503,
    message: string,
  ) {
    super(message);
  }
}
