/** `what` is one of the subjects. An edit creates, updates or deletes, and each reads differently. */
export const conflicts = {
  subjects: {
    type: (name: string): string => `“${name}”`,
    breaks: "the breaks",
    reminder: "your reminder",
  },
  refused: (what: string): string => `Your change to ${what} was not saved.`,
  editDraft: "Edit",
  lost: {
    create: (what: string): string =>
      `Your change to ${what} was not kept, because it was deleted later. You had entered:`,
    update: (what: string): string =>
      `Your change to ${what} was replaced by a newer one. You had entered:`,
    delete: (what: string): string => `${what} was not deleted, because it was changed later.`,
  },
  stranded: (what: string): string =>
    `The days of ${what} have changed, and this no longer fits them:`,
  applyAgain: "Apply again",
  replaced: {
    create: (what: string): string =>
      `You deleted ${what}, which another member or device had changed. It was:`,
    update: (what: string): string =>
      `You replaced a change to ${what} from another member or device. It was:`,
    delete: (what: string): string =>
      `Another member or device had deleted ${what}. Your change brought it back.`,
  },
  putBack: "Put it back",
  deleteAgain: "Delete it again",
  keepMine: "Keep mine",
  doubled: (what: string): string =>
    `You and another member or device moved one date of ${what} to different days, and both were saved. Yours was:`,
  confirm: {
    create: { title: "Delete it anyway?", action: "Delete" },
    update: { title: "Replace the newer change?", action: "Replace" },
    delete: { title: "Bring it back?", action: "Bring it back" },
  },
  changedMeanwhile: (what: string): string =>
    `Another member or device has changed ${what}. It is now:`,
  deletedMeanwhile: (what: string): string => `Another member or device has deleted ${what}.`,
  labels: {
    note: "Note",
    rules: "Days",
    added: "Added",
    skipped: "Not collected",
    moved: "Moved",
    slipped: "Cycle moved",
    knownUntil: "Known until",
    usual: "As usual",
    breaks: "Breaks",
    deletedBreaks: "Deleted breaks",
    collectsAtNewYear: "Collection goes on at New Year",
  },
  on: "On",
  off: "Off",
  none: "None",
  andMore: (count: number): string => `${count} more`,
};
