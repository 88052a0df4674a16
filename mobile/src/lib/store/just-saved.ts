import { create } from "zustand";

/** The new type that the editor has just saved, until the list has pointed it out. */
export const useJustSaved = create<{ typeId?: string }>(() => ({}));
