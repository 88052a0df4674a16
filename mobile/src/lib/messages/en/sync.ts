const changes = (count: number): string => (count === 1 ? "1 change" : `${count} changes`);

export const sync = {
  offline: "You are offline. Showing the saved schedule.",
  offlineWithEdits: (count: number): string =>
    `You are offline. ${changes(count)} will sync later.`,
  queued: "Saved on this device. It will sync when you are back online.",
  stale: "Could not sync. This schedule may be out of date.",
  toReview: (count: number): string => `${changes(count)} to review`,
  undo: {
    action: "Undo",
    dismiss: "Hide this message",
    partTitle: "Undo the rest?",
    part: (names: string): string => `Changed since, and so left as it is now: ${names}.`,
    partDone: (names: string): string => `Undone, except for ${names}.`,
    nothing: (names: string): string => `Nothing was undone: ${names} changed since.`,
  },
  updateApp: "Update the app",
  unreadable: (names: string): string => `Update the app to see the dates of: ${names}`,
  notLoaded: "Could not load your schedule",
  notLoadedHelp: "Connect to the internet once. After that it works offline.",
  removed: (household: string): string => `You are no longer in “${household}”.`,
  removedFromLast: "You are no longer in your last household.",
  departed: {
    left: (household: string): string => `You left “${household}”.`,
    deletedByUser: (household: string): string => `You deleted “${household}”.`,
    removed: (household: string): string =>
      `You are no longer in “${household}”. The owner removed you.`,
    deletedByOwner: (household: string): string =>
      `You are no longer in “${household}”. The owner deleted it.`,
    unknown: (household: string): string =>
      `You are no longer in “${household}”. The server has no record of why. It may have been restored from an older backup.`,
  },
  removedEdits: (count: number): string => `${changes(count)} of yours could not be sent.`,
  unsent: (count: number): string => `${changes(count)} on this device will be lost.`,
};
