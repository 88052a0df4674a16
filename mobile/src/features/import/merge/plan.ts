// The review's model: what the user has decided so far, and what Save would then do.
import type { LeafletType, Span } from "@garbage/leaflet";
import type { GarbageTypeFields, HouseholdBreaks, IsoDate } from "@garbage/recurrence";

import type { Difference } from "./compare";
import type { BreakItem } from "./merge-breaks";

export type OwnType = { id: string; fields: GarbageTypeFields };

export type Household = {
  types: OwnType[];
  /** Those that this release cannot read. They cannot be changed, and they count towards the limit. */
  unreadable: { name: string }[];
  breaks: HouseholdBreaks;
};

/** What a type has besides its name and its days. */
export type Details = Partial<Pick<GarbageTypeFields, "color" | "note" | "putOutBy">>;

/** A type that came back from the editor. */
type Entered = {
  fields: GarbageTypeFields;
  /** The household's type that the editor was opened on, as it then was. */
  own?: OwnType;
  /** The details that the user changed. They override those of a paired household type. */
  details?: Details;
};

export type Choices = {
  /** The user's ticks and unticks, by item key. */
  ticks: ReadonlyMap<string, boolean>;
  /** By the key of a type, or of the problem that it was finished from. */
  entered: ReadonlyMap<string, Entered>;
  /** The keys of the types and problems that have become part of another type. */
  absorbed: ReadonlySet<string>;
  /** Breaks accepted in the year view. */
  breaks: Span[];
  /** The start that the user chose in place of the leaflet's own. */
  start?: IsoDate;
  /** For a household that has moved house: nothing of its schedule is kept. */
  replacesAll: boolean;
};

export const NO_CHOICES: Choices = {
  ticks: new Map(),
  entered: new Map(),
  absorbed: new Set(),
  breaks: [],
  replacesAll: false,
};

export type Incoming = {
  key: string;
  type: LeafletType;
  /** The leaflet gives it date by date. */
  isListed: boolean;
  isSilentOnHolidays: boolean;
  entered?: Entered;
};

export type TypeItem = {
  key: string;
  /** Only a new or changed type can be chosen. "unreadable" has the name of one that this release cannot change. */
  status: "new" | "changed" | "unchanged" | "doesNotFit" | "unreadable" | "nameTaken";
  isChosen: boolean;
  /**
   * The leaflet has a calendar that could not be read, so the type must be checked in the year
   * view.
   */
  isDraft: boolean;
  /** What would be stored. */
  fields: GarbageTypeFields;
  /** As the leaflet calls it. */
  givenName: string;
  own?: OwnType;
  /** The first day for which the leaflet decides, or today if that has passed. */
  from: IsoDate;
  /** Against `own`, from today on. */
  difference: Difference;
  /** The one-off dates of `own` that would no longer hold. */
  replacedOneOffs: IsoDate[];
};

export type AbsentItem = {
  key: string;
  own: OwnType;
  /** Whether Save takes it away. */
  isChosen: boolean;
  /** The type, ended on the day before the leaflet starts. Null if it would be deleted. */
  fields: GarbageTypeFields | null;
};

export type Plan = {
  types: TypeItem[];
  absent: AbsentItem[];
  breakItems: BreakItem[];
  /** The household's breaks before and after Save. */
  ownBreaks: HouseholdBreaks;
  breaks: HouseholdBreaks;
  /** Coming days inside a break of the household on which the leaflet collects. */
  overruled: IsoDate[];
  /** The leaflet's first day, if that is still to come. */
  startsOn?: IsoDate;
  /** The household has a later leaflet, which holds past this one's end. */
  isSuperseded: boolean;
  replacesAll: boolean;
  /** How many types the household would have. */
  typeCount: number;
};
