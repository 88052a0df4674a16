import { LIMITS } from "@garbage/recurrence";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { useMessages } from "@/lib/messages";
import { refusedEditOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";

import { CloseButton } from "./close-button";
import { type Draft, blankDraft, draftOf } from "./draft";
import { EditorForm } from "./editor-form";

type Props = { typeId?: string; draft: Draft | undefined; whyNot: string; isLoaded: boolean };

/** Once the form has opened it stays, whatever a refresh then does to the household's types. */
function Editor({ typeId, draft, whyNot, isLoaded }: Props): ReactNode {
  const t = useMessages();
  const [opened, setOpened] = useState(draft);
  if (draft && !opened) setOpened(draft);
  if (opened) return <EditorForm typeId={typeId} initial={opened} />;
  return (
    <Page title={typeId ? t.editor.editTitle : t.editor.newTitle} leading={<CloseButton />}>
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
  return <Editor draft={draft} whyNot={t.failure.byCode.type_limit} isLoaded={types !== null} />;
}

/** An edit of this type that the server refused opens in the type's place. */
export function EditTypeScreen(): ReactNode {
  const [t, types] = [useMessages(), useTypes()];
  const { id } = useLocalSearchParams<{ id: string }>();
  const refused = useDevice((state) => refusedEditOf(state, id));
  const fields = refused?.fields ?? types?.find((type) => type.id === id);
  return (
    <Editor
      key={id}
      typeId={id}
      draft={fields && draftOf(fields)}
      whyNot={t.editor.gone}
      isLoaded={types !== null}
    />
  );
}
