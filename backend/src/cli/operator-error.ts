/** A fault that whoever runs the command can fix. Its message is one line that says how. */
export class OperatorError extends Error {}

export const codeOf = (error: unknown): string | undefined => (error as { code?: string }).code;

export const reasonOf = (error: unknown): string =>
  (error instanceof Error ? error.message : String(error)).replace(/\s+/g, " ");
