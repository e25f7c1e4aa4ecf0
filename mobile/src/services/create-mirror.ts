import { oneAtATime } from '@vocab/core/one-at-a-time';

/** Makes something outside the database agree with it. Either call is safe at any time. */
export interface Mirror {
  /** Also puts right what the learner or the system changed outside the app. */
  refresh(): Promise<void>;
  refreshIfChanged(): Promise<void>;
}

/** `gather` is cheap and returns plain data; `apply` does the outside work. */
export function createMirror<Inputs>(
  gather: () => Inputs | Promise<Inputs>,
  apply: (inputs: Inputs) => Promise<void>,
): Mirror {
  const exclusively = oneAtATime();
  let applied: string | null = null;

  const run = (always: boolean) =>
    exclusively(async () => {
      const inputs = await gather();
      const wanted = JSON.stringify([inputs]);
      if (always || wanted !== applied) {
        // After a failure midway the outside matches no inputs at all.
        applied = null;
        await apply(inputs);
        applied = wanted;
      }
    });

  return { refresh: () => run(true), refreshIfChanged: () => run(false) };
}
