// A collection that comes once, such as a booked sofa. It is stored as a type with that one date.
import {
  type IsoDate,
  LIMITS,
  fieldErrorsOf,
  garbageTypeSchema,
  isIsoDate,
} from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { saveChanges } from "@/components/save-changes";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { TextBox } from "@/components/ui/fields/text-box";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { Page } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";
import { showFailure, useAction } from "@/components/use-action";
import { useLeaveGuard } from "@/components/use-leave-guard";
import { useMessages } from "@/lib/messages";
import { randomId } from "@/lib/platform/random-id";
import type { Change } from "@/lib/storage/records";
import { offerUndo } from "@/lib/store/last-action";
import { useTypes } from "@/lib/store/store";
import { colorForNewType } from "@/lib/store/type-colors";

import { useOrigin } from "./use-origin";

function PickupForm({ date }: { date: IsoDate }): ReactNode {
  const t = useMessages();
  const types = useTypes() ?? [];
  const origin = useOrigin();
  const [name, setName] = useState("");
  const [note, setNote] = useState("");
  const [wasTried, setTried] = useState(false);
  const [isDone, setDone] = useState(false);
  // Kept from try to try, so that saving twice never makes two pickups.
  const id = useRef<string>(undefined);
  const say = t.calendar.pickup;

  const { data: fields, error } = garbageTypeSchema.safeParse({
    name,
    note,
    color: colorForNewType(name, types),
    skipHolidays: false,
    rules: [],
    addedDates: [date],
  });
  function errorAt(path: string, limit: number): string | undefined {
    const code = fieldErrorsOf(error).find((one) => one.path === path)?.code;
    return code && (wasTried || code !== "required") ? t.textError(code, limit) : undefined;
  }

  const [save, isSaving] = useAction(async () => {
    setTried(true);
    if (!fields || isDone) return;
    if (types.length >= LIMITS.typesPerHousehold) return showFailure(t.failure.byCode.type_limit);
    id.current ??= await randomId();
    const changes: Change[] = [{ kind: "type", id: id.current, base: null, fields }];
    if (!(await saveChanges(changes, t))) return;
    offerUndo(say.added(fields.name, t.date.short(date)), changes);
    setDone(true);
  });

  const close = (): void => router.dismissTo(`/${origin}`);
  useLeaveGuard({ isChanged: (name + note).trim() !== "", isSaving, isDone }, close, close);

  return (
    <Page
      title={say.title}
      leading={<IconOnlyButton icon="close" label={t.common.close} onPress={close} />}
      trailing={
        <ActionButton label={t.common.save} busy={isSaving} onPress={save} style={styles.save} />
      }
    >
      <AppText size="strong">{t.date.longWithYear(date)}</AppText>
      <TextBox
        autoFocus
        label={t.editor.name}
        placeholder={say.namePlaceholder}
        value={name}
        limit={LIMITS.typeName}
        error={errorAt("name", LIMITS.typeName)}
        onChangeText={setName}
      />
      <TextBox
        multiline
        label={t.editor.note}
        placeholder={say.notePlaceholder}
        value={note}
        limit={LIMITS.note}
        error={errorAt("note", LIMITS.note)}
        onChangeText={setNote}
      />
    </Page>
  );
}

export function PickupScreen(): ReactNode {
  const { date = "" } = useLocalSearchParams<{ date?: string }>();
  const isUsable = isIsoDate(date) && date >= LIMITS.earliestAnchor && date <= LIMITS.latestAnchor;
  return isUsable ? <PickupForm date={date} /> : <Redirect href="/calendar" />;
}

const styles = StyleSheet.create({ save: { marginRight: SPACE.md, paddingHorizontal: SPACE.xl } });
