/** A fault that whoever runs the server can mend. It is printed as its message alone. */
export class SetupError extends Error {}

/** Runs a step, and reports its failure together with the setting or argument behind it. */
export async function blaming<Result>(
  culprit: string,
  step: () => Result | Promise<Result>,
) {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`${culprit}: ${message || code}`);
  }
}
