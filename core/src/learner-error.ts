/** A failure whose message is written for the learner, and can be shown as it stands. */
export class LearnerError extends Error {}
