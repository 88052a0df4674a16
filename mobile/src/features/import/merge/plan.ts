// The review's model: what the user has decided so far, and what Save would then do.
import type { LeafletType } from "@garbage/leaflet";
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

/** A type that came back from the editor. */
type Entered = {
  fields: GarbageTypeFields;
  /** The household's type that the editor was opened on, as it then was. */
  own?: OwnType;
  /** What the user changed of these. It holds even if the name pairs the type with the household's. */
  looks?: Partial<Pick<GarbageTypeFields, "color" | "note">>;
};

export type Choices = {
  /** The keys of the items whose default the user has turned round. */
  toggled: ReadonlySet<string>;
  /** By the key of a type, or of the problem that it was finished from. */
  entered: ReadonlyMap<string, Entered>;
};

export const NO_CHOICES: Choices = { toggled: new Set(), entered: new Map() };

export type Incoming = LeafletType & { key: string; isListed: boolean; entered?: Entered };

export type TypeItem = {
  key: string;
  /** A type that does not fit, or that this release cannot change, cannot be chosen. */
  status: "new" | "changed" | "unchanged" | "doesNotFit" | "unreadable";
  isChosen: boolean;
  /** What would be stored. */
  fields: GarbageTypeFields;
  own?: OwnType;
  /** The first day for which the leaflet decides, or today if that has passed. */
  from: IsoDate;
  /** Against `own`, from that day on. */
  difference: Difference;
  /** The one-off dates of `own` that would no longer hold. */
  replacedOneOffs: IsoDate[];
};

export type AbsentItem = {
  key: string;
  own: OwnType;
  /** Whether Save takes it away. */
  isChosen: boolean;
  /** The type as it ends on the eve of the leaflet. Null if it would be deleted. */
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
  /** How many types the household would have. */
  typeCount: number;
};
