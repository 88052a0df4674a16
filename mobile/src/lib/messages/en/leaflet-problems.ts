import type { ProblemCode } from "@garbage/leaflet";
import { LIMITS } from "@garbage/recurrence";

/** Each says what is wrong, and then what to do. */
export const problems = {
  empty: "There is nothing in it. Copy the schedule again, or choose another file.",
  too_large: "That is more than 2 MB. Copy only your district's part, and paste it.",
  too_long:
    "That is more than 10,000 lines, 100,000 cells or 200,000 characters of text. Copy only your district's part, and paste it.",
  pdf: "A PDF cannot be read. Open it, select the schedule's text, copy it, and paste it here.",
  picture:
    "A picture cannot be read. Open it in Photos or Google Lens, touch and hold the text, copy it, and paste it here.",
  workbook:
    "A workbook cannot be read. Open it, copy the table's cells and paste them here, or save it as CSV.",
  binary: "This is not a text, CSV or calendar file. Open it, copy its text, and paste it here.",
  unbounded_calendar:
    "This calendar repeats more than once a day, so it is no collection calendar. Choose another file.",
  calendar_too_large:
    "This calendar has more than 500 repeating events or 20,000 dates. Choose the file for your district alone.",
  pdf_too_large:
    "This PDF is more than 20 MB. Choose a screenshot of your district's page instead.",
  pdf_too_many_pages:
    "This PDF has more than 40 pages. Print your district's pages to a new PDF, or choose a screenshot of them.",
  pdf_damaged: "This PDF is damaged. Download it again, or choose a photo of the leaflet.",
  pdf_locked: "This PDF needs a password. Open it, and choose a screenshot of it instead.",
  pdf_too_complex: "This PDF is too detailed to open here. Choose a screenshot of it instead.",
  unreadable: "These days could not be read in full. Enter them yourself.",
  ambiguous: "This can be read in two ways. Check the leaflet, and enter the days yourself.",
  unsupported: "No rule can say this. After saving, change those days in the calendar.",
  contradiction: "This disagrees with itself. Check the leaflet, and enter the days yourself.",
  wrong_weekday: "A date is not on the weekday beside it. Check the date and its year.",
  invalid_date: "One of these dates does not exist, or is outside 2000 to 2099. Check the leaflet.",
  ambiguous_date: "It is not clear whether the day or the month comes first. Write 2027-04-13.",
  needs_start_date: "It does not say which weeks. Choose one day on which it is collected.",
  needs_weekday: "The weekday is missing. Choose it.",
  needs_weeks: "It does not say which weeks of the month. Choose them.",
  no_rule: "No days are given. If it is collected on request, there is nothing to do.",
  no_name: "These days have no garbage type. Give them a name.",
  unknown_name: "This may not be a garbage type. If it is one, add it.",
  district_unsure: "It is not certain which days your district has for this. Check the leaflet.",
  other_year:
    "The leaflet also names this year, and was read for the current one. Check the dates below.",
  repeated_name: "This type already has other days. If these are for your district, enter them.",
  uneven_row: "This row does not fit the table's columns. Correct it, or enter its days yourself.",
  calendar_not_read:
    "The leaflet's calendar could not be read, and it may show days off. Compare each type's year with it.",
  not_in_calendar:
    "The leaflet's calendar does not show these days. If they are collection days, enter them yourself.",
  broken_event: "This event is damaged. Check its day against the leaflet.",
  notice: "An announcement, and no collection.",
  other_text: "It names no collection days.",
  break_without_dates: "The break has no dates. After saving, add it in Schedules, under Breaks.",
  weeks_of_month:
    "Week 2's Wednesday is taken as the month's 2nd Wednesday, in every such line. Check the dates below.",
  holidays_of_last_type:
    "This is applied only to the last type. If it is for all types, set holidays for the others too.",
  listed_for_a_year: `This takes more than ${LIMITS.rulesPerType} rules, so its dates are listed for 12 months. Import it again next year.`,
  too_many_dates: `A type holds ${LIMITS.datesPerList} dates, so the later ones are left out. Import it again before they end.`,
  too_many_breaks: `A household holds ${LIMITS.breaksPerHousehold} breaks, so this one is left out. Add it once another is over.`,
  more_problems: "More lines from here on were not read. Check the schedule against the leaflet.",
} satisfies Record<ProblemCode, string>;
