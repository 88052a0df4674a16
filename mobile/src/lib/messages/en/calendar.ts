import { type EditErrorCode, LIMITS } from "@garbage/recurrence";

export const calendar = {
  previous: "Previous month",
  next: "Next month",
  toToday: "Today",
  legend: "Garbage types",
  holiday: "Public holiday",
  nothing: "Nothing to put out",
  unknown: "Dates not known",
  unknownFrom: (day: string): string => `Dates not known from ${day}`,
  highlighted: "highlighted",
  noHolidays: (year: number): string =>
    `Holidays for ${year} are unavailable, so no day is treated as one.`,
  break: "Collection break",
  breakOf: (days: string): string => `Collection break: ${days}`,
  enterBreak: "Enter the year-end break",
  changed: "One-off change",
  view: "Show types as",
  views: { dots: "Dots", names: "Names" },

  changeDay: "Change this day",
  skip: "Not collected",
  move: "Move to another day",
  addType: "Add a type",
  addTitle: "What else is collected on this day?",
  pickup: {
    open: "Something else",
    help: "Just this once, such as a booked sofa",
    title: "One-time pickup",
    namePlaceholder: "Sofa",
    notePlaceholder: "Booking number, sticker, where to put it…",
    added: (name: string, day: string): string => `“${name}” added on ${day}`,
  },
  moveTitle: (name: string): string => `Move “${name}” to which day?`,
  scopeTitle: (name: string, day: string): string => `Move “${name}” to ${day}`,
  alreadyDue: "Collection day",
  onlyThis: "Only this one",
  allLater: "This and all later ones",
  laterUntil: (end: string): string => `This and later ones until ${end}`,
  addedHere: (name: string): string => `“${name}” added on this day.`,
  moved: (name: string, day: string): string => `“${name}” moved to ${day}.`,
  movedWithLater: (name: string, day: string): string =>
    `“${name}” moved to ${day}, with all later ones.`,
  movedUntil: (name: string, day: string, end: string): string =>
    `“${name}” moved to ${day}, with later ones until ${end}.`,
  onlySkipped: (names: string): string =>
    `“${names}” goes out then anyway, and is only skipped here.`,
  movedHome: (name: string, day: string): string =>
    `“${name}” is back on ${day}, when it is not collected.`,
  skippedHere: (names: string): string => `“${names}” skipped on this day.`,
  wholeDay: {
    title: "Change the whole day",
    skip: "Nothing is collected",
    move: "Move everything to another day",
    spared: (names: string): string =>
      `“${names}” stays, since this is its only date. Move it or delete it.`,
    undo: "Undo all",
    undone: "This day’s changes are undone.",
  },
  lostMoves: {
    title: "What about the day you moved?",
    gone: (from: string, to: string): string =>
      `${from} was moved to ${to}, but will no longer be a day of the cycle.`,
    drop: (days: string): string => `Not collected on ${days}`,
    keep: (days: string): string => `Keep ${days} as an extra`,
  },
  movedTo: (day: string): string => `Moved to ${day}`,
  movedFrom: (day: string): string => `Moved from ${day}`,
  cycleMovedTo: (day: string): string => `Cycle moved to ${day}`,
  cycleMovedFrom: (day: string): string => `Cycle moved from ${day}`,
  undo: "Undo",
  undoMove: "Undo the move",
  undoTitle: (name: string): string => `Undo a change to “${name}”`,
  undoCycle: "Go back to the earlier cycle",
  interrupted: "That type has just been changed on another device. This is how the day stands now.",
  refused: {
    last_date: "This is the type’s only date. Give it another first, or delete the type.",
    too_many_dates: `A type can have ${LIMITS.datesPerList} added, ${LIMITS.datesPerList} skipped and ${LIMITS.datesPerList} moved dates. Remove some in its editor.`,
    too_many_slips: `A type’s cycles can be moved ${LIMITS.slipsPerType} times. Give it a new start date in its editor.`,
    already_due: "That is already one of its collection days.",
    nothing_to_move: "It is no longer collected on this day.",
    out_of_range: "Choose a day from 2000 to 2099.",
    not_in_cycle: "This day is no longer one of the type’s cycle.",
    too_early: "That is a whole cycle or more earlier. Choose a later day.",
  } satisfies Record<EditErrorCode, string>,
};

export const print = {
  title: "Print",
  help: "One A4 page a month, with names, holidays, breaks and notes.",
  year: "The next 12 months",
  failed: "Could not open the print dialog. Try again.",
  printedOn: (day: string): string => `As of ${day}`,
};
