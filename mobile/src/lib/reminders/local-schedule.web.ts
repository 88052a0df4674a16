/** A browser schedules nothing: the backend sends its reminders. */
export async function reconcileReminders(): Promise<void> {}
