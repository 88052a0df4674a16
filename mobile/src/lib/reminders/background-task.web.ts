/** A closed tab runs nothing. */
export async function registerBackgroundTask(): Promise<void> {}
