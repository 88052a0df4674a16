/** A browser has no task, and Settings has a note of its own for that. */
export const TASK_ENDS_WITH_APP: boolean = false;

/** A closed tab runs nothing. */
export async function registerBackgroundTask(): Promise<void> {}
