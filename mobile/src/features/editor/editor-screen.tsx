import { LIMITS } from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { useMessages } from "@/lib/messages";
import { fieldsOfType } from "@/lib/store/garbage-type";
import { leastUsedColor } from "@/lib/store/least-used-color";
import { refusedEditOf, unreadableTypesOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";
import { closeUnsavedType, useUnsavedType } from "@/lib/store/unsaved-type";

import { CloseButton, closeEditor } from "./close-button";
import { draftOf, duplicateOf } from "./draft";
import { EditorForm } from "./editor-form";
import { storedSubject } from "./stored-subject";
import type { Subject } from "./use-editor";

type Props = { title: string; wanted: Subject | undefined; whyNot: string; isLoaded: boolean };

/** Once the form has opened it stays, whatever a refresh then does to the household's types. */
function Editor({ title, wanted, whyNot, isLoaded }: Props): ReactNode {
  const t = useMessages();
  const [opened, setOpened] = useState(wanted);
  if (wanted && !opened) setOpened(wanted);
  if (opened) return <EditorForm title={title} subject={opened} />;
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
  const [t, types] = [useMessages(), useTypes()];
  const { like } = useLocalSearchParams<{ like?: string }>();
  const hasRoom = types !== null && types.length < LIMITS.typesPerHousehold;
  const color = leastUsedColor(types ?? []);
  const original = types?.find((type) => type.id === like);
  const draft = original ? duplicateOf(fieldsOfType(original), color) : draftOf({ color });
  return (
    <Editor
      title={t.editor.newTitle}
      wanted={hasRoom ? storedSubject({ draft, base: null, returnsTo: "/schedules" }) : undefined}
      whyNot={t.failure.byCode.type_limit}
      isLoaded={types !== null}
    />
  );
}

/** An edit of this type that the server refused opens in the type's place. */
export function EditTypeScreen(): ReactNode {
  const [t, types] = [useMessages(), useTypes()];
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const refused = useDevice((state) => refusedEditOf(state, id));
  const isUnreadable = useDevice(unreadableTypesOf).some((type) => type.id === id);
  const type = types?.find((other) => other.id === id);
  const shown = type ? fieldsOfType(type) : null;
  const { base, fields } = refused?.fields ? refused : { base: shown, fields: shown };
  const returnsTo = from === "calendar" || from === "today" ? (`/${from}` as const) : "/schedules";
  return (
    <Editor
      key={id}
      title={t.editor.editTitle}
      wanted={
        fields && !isUnreadable
          ? storedSubject({ typeId: id, base, draft: draftOf(fields), returnsTo })
          : undefined
      }
      whyNot={isUnreadable ? t.failure.byCode.update_required : t.editor.gone}
      isLoaded={types !== null}
    />
  );
}

/** The other end of `editUnsavedType`. After a reload nobody is waiting for the type. */
export function UnsavedTypeScreen(): ReactNode {
  const [t, types] = [useMessages(), useTypes()];
  const { request } = useUnsavedType();
  useEffect(() => request && (() => closeUnsavedType(request)), [request]);
  if (!request) return <Redirect href="/schedules" />;

  const { key, type, breaks, resolve } = request;
  const wanted: Subject = {
    draft: draftOf({ ...type, color: type.color ?? leastUsedColor(types ?? []) }),
    breaks,
    async save(valid) {
      resolve(valid);
      return true;
    },
    leave: closeEditor,
  };
  return <Editor key={key} title={t.editor.editTitle} wanted={wanted} whyNot="" isLoaded />;
}
