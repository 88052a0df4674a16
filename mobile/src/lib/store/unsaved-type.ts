// Lets any feature open the editor on a type that is not stored, without importing the editor.
import type { GarbageTypeFields, HouseholdBreaks, Rule } from "@garbage/recurrence";
import { router } from "expo-router";
import { create } from "zustand";

/** A pattern's values while they are being entered: a biweekly rule may have no weekday yet. */
export type Unfinished<T> = { [Field in keyof T]: T[Field] extends [number] ? number[] : T[Field] };

export type UnfinishedRule = Pick<Rule, "kind"> & Partial<Unfinished<Rule>>;

export type UnfinishedType = Partial<Omit<GarbageTypeFields, "rules">> & {
  rules?: readonly UnfinishedRule[];
};

type Request = {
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
): Promise<GarbageTypeFields | undefined> {
  return new Promise((resolve) => {
    useUnsavedType.getState().request?.resolve();
    useUnsavedType.setState({ request: { key: (requests += 1), type, breaks, resolve } });
    router.navigate("/schedule/unsaved");
  });
}

/** For the editor, once it has gone. A request that already has its fields keeps them. */
export function closeUnsavedType(request: Request): void {
  request.resolve();
  if (useUnsavedType.getState().request === request)
    useUnsavedType.setState({ request: undefined });
}
