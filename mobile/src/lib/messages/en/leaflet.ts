import { LIMITS } from "@garbage/recurrence";

import { problems } from "./leaflet-problems";

const some = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? "" : "s"}`;

const notLoaded = "This part of the app has not been downloaded yet. Connect once, and try again.";

export const leaflet = {
  open: "Import from your town's leaflet",
  share: "Send as text",
  copied: "The schedule is copied. Paste it into a message.",
  notShared: "The schedule could not be shared or copied. A browser allows that only over HTTPS.",
  notLoaded,
  copyByHand: "Copy the days by hand",
  source: {
    title: "Import a leaflet",
    intro:
      "Choose your town's PDF, CSV or calendar file, or copy its web page. A photo is shown for you to copy from.",
    file: "Choose a file",
    paste: "Paste copied text",
    photo: "Choose a photo",
    text: "Or enter the text here",
    example: "Burnable: Mon and Thu\nCans: 2nd and 4th Wed",
    read: "Read this text",
    private:
      "A PDF is sent to your household's server, which reads it and keeps nothing. Anything else stays on this device. Nothing is saved until you have checked it.",
  },
  pdf: {
    sending: "Sending the PDF",
    reading: "Reading the PDF",
    private: "Your household's server reads it, and keeps nothing.",
  },
  refusals: {
    not_loaded: notLoaded,
    no_clipboard: "No copied text was found. Copy the schedule, or paste it into the box below.",
    file_failed: "That file could not be opened. Save it on this device, and choose it again.",
    too_many_types:
      "That has more than 100 garbage types. Copy only your district's part, and paste it.",
    nothing_found:
      "No collection days were found. Copy the part that has each garbage type with its days.",
    picture_not_shown: "This picture cannot be shown here. Choose a screenshot of it instead.",
    pdf_offline:
      "Reading a PDF needs a connection to your household's server. A screenshot of it can be copied from without one.",
    pdf_busy: "The server is busy with other PDFs. Try again in a minute.",
    pdf_too_often: "You have sent many PDFs in a short time. Try again in ten minutes.",
    pdf_cancelled: "You sent another PDF from another window or device, so this one was stopped.",
    pdf_failed: "The server could not read it just now. Try again, or choose a screenshot of it.",
    pdf_old_server:
      "Your household's server needs an update before it can read PDFs. Choose a screenshot instead.",
    pdf_over_proxy_limit:
      "Your household's server is not set up for a file this large. Choose a screenshot instead.",
    not_member: "You are no longer a member of this household.",
  },
  pages: {
    name: "Leaflet",
    picture: (page: number): string => `Page ${page} of the leaflet`,
    previous: "Previous page",
    next: "Next page",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    hide: "Hide the leaflet",
    show: "Show the leaflet",
  },
  doubt: {
    photo: "A photo is not read, but it stays in view while you tap its days into the year.",
    pdf: "This PDF could not be read, but it stays in view while you tap its days into the year.",
    drafts: "The calendar could not be read, so compare each draft's year with it before you save.",
    nothing: "No garbage type could be read in full from this.",
    little: "Little of this was understood, so nothing was ticked for you.",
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
    startsAfterGap: (date: string): string =>
      `Starts on ${date}, with no collection days until then.`,
    changeStart: (date: string): string => `Change the start (${date})`,
    start: "Use the leaflet from",
    startToday: "Start today",
    startWithin: (first: string, last: string): string => `Choose a day from ${first} to ${last}.`,
    ends: (date: string): string => `The leaflet ends on ${date}.`,
    ended: (date: string): string => `This leaflet ended on ${date}.`,
    lookForNewer: "Check whether your town has a newer one.",
    allContinued: "Every pattern is continued past that.",
    someContinued: "Types with a pattern are continued past that.",
    laterStays: "You have a newer one, and its days stay as they are.",
    mayLack: (count: number): string =>
      `${some(count, "line")} below the types ${count === 1 ? "needs" : "need"} a look.`,
    toCheck: (count: number): string => `${some(count, "line")} to check`,
    unused: (count: number): string => `${some(count, "other line")} not used`,
    line: (line: number): string => `Line ${line}`,
    page: (page: number): string => `Page ${page}`,
    finishText: (text: string): string => `Finish in the editor: ${text}`,
    finish: "Finish in the editor",
    finishLine: (line: number): string => `Finish line ${line} in the editor`,
    more: (count: number): string => `Show more (${count})`,
    types: "Garbage types",
    breaks: "Breaks",
    absent: "Not found in the leaflet",
    status: {
      new: "New",
      changed: "Changed",
      unchanged: "Unchanged",
      extended: "Confirmed",
      draft: "Draft",
    },
    year: "Year",
    yearOf: (name: string): string => `Year of ${name}`,
    addType: "Add a missing type",
    checkDraft: "Compare the first draft",
    draftsLeft: (count: number): string =>
      `${some(count, "draft")} not compared yet will be left out.`,
    givenName: (name: string): string => `In the leaflet: ${name}`,
    knownUntil: (date: string): string => `Known until ${date}`,
    confirmedUntil: (date: string): string => `The same days, confirmed until ${date}`,
    nameTaken: "Another type here has this name, and one type cannot hold both. Tap to rename it.",
    replaceAll: "Replace my whole schedule",
    replaceAllHelp: "If you have moved house",
    replacesAll: (count: number): string =>
      `Deletes your household's ${some(count, "garbage type")}, notes and breaks`,
    saveReplacing: "Replace and save",
    include: (name: string): string => `Import ${name}`,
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
