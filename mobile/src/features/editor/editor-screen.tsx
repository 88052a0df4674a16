import { LIMITS } from "@garbage/recurrence";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { useMessages } from "@/lib/messages";
import { fieldsOfType } from "@/lib/store/garbage-type";
import { refusedEditOf, unreadableTypesOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";

import { CloseButton } from "./close-button";
import { blankDraft, draftOf } from "./draft";
import { EditorForm } from "./editor-form";
import type { Opened } from "./use-editor";

type Props = { title: string; wanted: Opened | undefined; whyNot: string; isLoaded: boolean };

/** Once the form has opened it stays, whatever a refresh then does to the household's types. */
function Editor({ title, wanted, whyNot, isLoaded }: Props): ReactNode {
  const t = useMessages();
  const [opened, setOpened] = useState(wanted);
  if (wanted && !opened) setOpened(wanted);
  if (opened) return <EditorForm opened={opened} />;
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

export function NewTypeScreen(): ReactNode {
  const [t, types] = [useMessages(), useTypes()];
  const draft = types && types.length < LIMITS.typesPerHousehold ? blankDraft(types) : undefined;
  return (
    <Editor
      title={t.editor.newTitle}
      wanted={draft && { base: null, draft }}
      whyNot={t.failure.byCode.type_limit}
      isLoaded={types !== null}
    />
  );
}

/** An edit of this type that the server refused opens in the type's place. */
export function EditTypeScreen(): ReactNode {
  const [t, types] = [useMessages(), useTypes()];
  const { id } = useLocalSearchParams<{ id: string }>();
  const refused = useDevice((state) => refusedEditOf(state, id));
  const isUnreadable = useDevice(unreadableTypesOf).some((type) => type.id === id);
  const type = types?.find((other) => other.id === id);
  const shown = type ? fieldsOfType(type) : null;
  const { base, fields } = refused?.fields ? refused : { base: shown, fields: shown };
  return (
    <Editor
      key={id}
      title={t.editor.editTitle}
      wanted={fields && !isUnreadable ? { typeId: id, base, draft: draftOf(fields) } : undefined}
      whyNot={isUnreadable ? t.failure.byCode.update_required : t.editor.gone}
      isLoaded={types !== null}
    />
  );
}
