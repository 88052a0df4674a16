import type { Messages } from "../en";
import { breaks } from "./breaks";
import { calendar, print } from "./calendar";
import { cancelled, checkYearEnd, common, failure, recovery, tabs, textError } from "./common";
import { conflicts } from "./conflicts";
import { date } from "./date";
import { editor } from "./editor";
import { feed } from "./feed";
import { household, join, setup } from "./household";
import { languageChoice } from "./language-choice";
import { leaflet } from "./leaflet";
import { reminder } from "./reminder";
import { schedules } from "./schedules";
import { settings } from "./settings";
import { server, signIn } from "./sign-in";
import { sync } from "./sync";
import { today } from "./today";
import { voice } from "./voice";
import { year } from "./year";

export const ja: Messages = {
  language: "ja",
  appName: "ごみの日",
  common,
  date,
  cancelled,
  checkYearEnd,
  tabs,
  textError,
  failure,
  sync,
  conflicts,
  recovery,
  signIn,
  server,
  join,
  setup,
  today,
  calendar,
  print,
  schedules,
  breaks,
  editor,
  year,
  household,
  leaflet,
  reminder,
  settings,
  voice,
  feed,
  languageChoice,
};
