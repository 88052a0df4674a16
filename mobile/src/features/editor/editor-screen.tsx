import { LIMITS, isIsoDate } from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { useMessages } from "@/lib/messages";
import { unreadableTypesOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";
import { colorForNewType } from "@/lib/store/type-colors";
import {
  type YearOpening,
  closeUnsavedType,
  useCopiedCalendar,
  useUnsavedType,
} from "@/lib/store/unsaved-type";

import { CloseButton, closeEditor } from "./close-button";
import { draftOf } from "./draft/draft";
import { OpenEditor } from "./editor";
import { existingSubject, newSubject } from "./stored-subject";
import type { Subject } from "./use-editor";

type Props = {
  title: string;
  /** Called on each render until it returns a subject. */
  find: () => Subject | undefined;
  opening: YearOpening | undefined;
  whyNot: string;
  isLoaded: boolean;
};

/** `?year=` opens the year view, on the year that starts at the date given. */
function openingOf(year: string | undefined): YearOpening | undefined {
  if (year === undefined) return undefined;
  return { from: isIsoDate(year) && year <= LIMITS.latestAnchor ? year : undefined };
}

/** Once the form has opened it stays, whatever a refresh then does to the household's types. */
function Editor({ title, find, opening, whyNot, isLoaded }: Props): ReactNode {
  const t = useMessages();
  const [opened, setOpened] = useState(find);
  if (opened) return <OpenEditor subject={opened} opening={opening} />;
  const found = find();
  if (found) setOpened(found);
  return (
    <Page title={title} leading={<CloseButton />}>
      {isLoaded ? (
        <Placeholder title={whyNot}>
          <ActionButton label={t.editor.toList} onPress={() => router.dismissTo("/schedules")} />
        </Placeholder>
      ) : (
        <NotLoaded />
      )}
    </Page>
  );
}

/** `like` names a type whose days the new one starts with. */
export function NewTypeScreen(): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const { like, year } = useLocalSearchParams<{ like?: string; year?: string }>();
  // Set by `copyCalendar`. It is read once and cleared, so that it opens only this screen.
  const [asked] = useState(useCopiedCalendar.getState().opening);
  useEffect(() => useCopiedCalendar.setState({ opening: undefined }), []);
  return (
    <Editor
      title={t.editor.newTitle}
      find={() => newSubject("/schedules", like)}
      opening={asked ?? openingOf(year)}
      whyNot={t.failure.byCode.type_limit}
      isLoaded={types !== null}
    />
  );
}

export function EditTypeScreen(): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const { id, from, year } = useLocalSearchParams<{ id: string; from?: string; year?: string }>();
  const isUnreadable = useDevice(unreadableTypesOf).some((type) => type.id === id);
  const returnsTo = from === "calendar" || from === "today" ? (`/${from}` as const) : "/schedules";
  return (
    <Editor
      key={id}
      title={t.editor.editTitle}
      find={() => (isUnreadable ? undefined : existingSubject(returnsTo, id))}
      opening={openingOf(year)}
      whyNot={isUnreadable ? t.failure.byCode.update_required : t.editor.gone}
      isLoaded={types !== null}
    />
  );
}

/**
 * The screen that `editUnsavedType` opens. After a page reload there is no request, so it
 * redirects.
 */
export function UnsavedTypeScreen(): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const { request } = useUnsavedType();
  useEffect(() => request && (() => closeUnsavedType(request)), [request]);
  if (!request) return <Redirect href="/schedules" />;

  const { key, type, breaks, year, onBreaks, resolve } = request;
  const find = (): Subject => ({
    draft: draftOf({ ...type, color: type.color ?? colorForNewType("", types ?? []) }),
    breaks,
    others: [],
    savesBreaks: onBreaks !== undefined,
    async save(valid, { newBreaks }) {
      if (newBreaks.length > 0) onBreaks?.(newBreaks);
      resolve(valid);
      return true;
    },
    leave: closeEditor,
  });
  return (
    <Editor key={key} title={t.editor.editTitle} find={find} opening={year} whyNot="" isLoaded />
  );
}
