/** A browser has no background task. Settings shows a different note there. */
export const TASK_ENDS_WITH_APP: boolean = false;

/** A closed tab runs nothing. */
export async function registerBackgroundTask(): Promise<void> {}
