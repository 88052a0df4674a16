// Lets any feature open the editor on a type that is not stored, without importing the editor.
import type { Span } from "@garbage/patterns";
import type { GarbageTypeFields, HouseholdBreaks, IsoDate, Rule } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { create } from "zustand";

/** A pattern's values while they are being entered: a biweekly rule may have no weekday yet. */
export type Unfinished<T> = { [Field in keyof T]: T[Field] extends [number] ? number[] : T[Field] };

export type UnfinishedRule = Pick<Rule, "kind"> & Partial<Unfinished<Rule>>;

export type UnfinishedType = Partial<Omit<GarbageTypeFields, "rules">> & {
  rules?: readonly UnfinishedRule[];
};

/** Opens the editor on its year view. */
export type YearOpening = {
  /** A day of the first month. Without one, the year is this fiscal year. */
  from?: IsoDate;
  /**
   * Shown above the months for every type, such as a picture of the leaflet. It sets its own
   * height.
   */
  above?: ReactNode;
};

type Options = {
  year?: YearOpening;
  /**
   * Called with the New Year breaks that the user accepted, just before the editor resolves. The
   * fields have no skips for those days, so add each with `withBreak`. Without this, no break is
   * offered.
   */
  onBreaks?: (periods: Span[]) => void;
};

type Request = Options & {
  key: number;
  type: UnfinishedType;
  breaks: HouseholdBreaks;
  resolve: (fields?: GarbageTypeFields) => void;
};

export const useUnsavedType = create<{ request?: Request }>(() => ({}));
let requests = 0;

/**
 * Opens the editor on `type`, previewed with `breaks`, and stores nothing. Resolves to valid fields,
 * or to undefined when the editor is closed or asked for another type.
 */
export function editUnsavedType(
  type: UnfinishedType,
  breaks: HouseholdBreaks,
  options: Options = {},
): Promise<GarbageTypeFields | undefined> {
  return new Promise((resolve) => {
    useUnsavedType.getState().request?.resolve();
    useUnsavedType.setState({
      request: { ...options, key: (requests += 1), type, breaks, resolve },
    });
    router.navigate("/schedule/unsaved");
  });
}

/**
 * The editor calls this when it closes. A request that has resolved with fields is not affected.
 */
export function closeUnsavedType(request: Request): void {
  request.resolve();
  if (useUnsavedType.getState().request === request)
    useUnsavedType.setState({ request: undefined });
}

export const useCopiedCalendar = create<{ opening?: YearOpening }>(() => ({}));

/** Opens the year view to copy a paper calendar. Each type made there is saved to the household. */
export function copyCalendar(opening: YearOpening = {}): void {
  useCopiedCalendar.setState({ opening });
  router.navigate("/schedule/new");
}
