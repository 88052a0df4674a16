import { LIMITS } from "@garbage/recurrence";

import { problems } from "./leaflet-problems";

const some = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const leaflet = {
  open: "Import from your town's leaflet",
  share: "Send as text",
  copied: "The schedule is copied. Paste it into a message.",
  notShared: "The schedule could not be shared or copied. A browser allows that only over HTTPS.",
  notLoaded: "This part of the app has not been downloaded yet. Connect once, and try again.",
  source: {
    title: "Import a leaflet",
    intro:
      "Copy the schedule from your town's page, or from paper with your camera. Or open the town's CSV or calendar file.",
    paste: "Paste copied text",
    file: "Choose a file",
    text: "Or enter the text here",
    example: "Burnable: Mon and Thu\nCans: 2nd and 4th Wed",
    read: "Read this text",
    private: "It is read on this device. Nothing is saved until you have checked it.",
    noClipboard: "No copied text was found. Copy the schedule, or paste it into the box below.",
    fileFailed: "That file could not be opened. Save it on this device, and choose it again.",
    tooManyTypes: (most: number): string =>
      `That has more than ${most} garbage types. Copy only your district's part, and paste it.`,
    nothingFound:
      "No collection days were found. Copy the part that has each garbage type with its days.",
  },
  district: {
    title: "Choose your district",
    search: "Search by town or block",
    count: (count: number): string => some(count, "district"),
    unnamed: "No district named",
    none: "No district matches",
    noneHelp: "Try the first characters of the name, in kanji as your town writes it.",
  },
  review: {
    title: "Check and save",
    starts: (date: string): string => `Starts on ${date}. Earlier days stay as they are.`,
    ends: (date: string): string => `The leaflet ends on ${date}.`,
    ended: (date: string): string =>
      `This leaflet ended on ${date}. Check whether your town has a newer one.`,
    allContinued: "Every pattern is continued past that.",
    continued: (names: string): string => `Continued past that: ${names}.`,
    toCheck: (count: number): string => `${some(count, "line")} to check`,
    unused: (count: number): string => `${some(count, "other line")} not used`,
    line: (line: number): string => `Line ${line}`,
    finish: "Finish in the editor",
    finishLine: (line: number): string => `Finish line ${line} in the editor`,
    more: (count: number): string => `Show more (${count})`,
    types: "Garbage types",
    breaks: "Breaks",
    absent: "Not found in the leaflet",
    status: { new: "New", changed: "Changed", unchanged: "Unchanged" },
    include: (name: string): string => `Import ${name}`,
    leftOut: "Left out",
    next: (dates: string): string => `Next: ${dates}`,
    was: (summary: string): string => `Was: ${summary}`,
    gained: (dates: string): string => `Added: ${dates}`,
    lost: (dates: string): string => `Removed: ${dates}`,
    andLater: (dates: string): string => `${dates} and more`,
    sameComingDays: "No coming day changes",
    replacesOneOffs: (dates: string): string =>
      `Replaces your household's one-off changes: ${dates}`,
    doesNotFit: `With the days before it, this takes more than ${LIMITS.datesPerList} dates. Import it once the leaflet has started.`,
    yearly: "Every year",
    breakNamed: (days: string): string => `Break: ${days}`,
    overruled: (dates: string): string =>
      `The leaflet collects during a break of yours, and its dates stand: ${dates}`,
    stays: "Stays as it is",
    willDelete: "Will be deleted",
    willEnd: (date: string): string => `Will end on ${date}`,
    delete: "Delete",
    end: "End",
    keep: "Keep",
    act: (action: string, name: string): string => `${action} ${name}`,
    tooManyTypes: (excess: number): string =>
      `A household can have ${LIMITS.typesPerHousehold} garbage types. Leave out or delete ${excess}.`,
    tooManyBreaks: (excess: number): string =>
      `A household can have ${LIMITS.breaksPerHousehold} breaks. Leave out or delete ${excess}.`,
    upToDate: "Your schedule already has all of this.",
    nothingChosen: "There is nothing to save.",
    changedMeanwhile: "Another member or device has just changed the schedule. Check it again.",
  },
  undone: "The import is undone.",
  imported: "Leaflet imported",
  problems,
};
