import type { District } from "@garbage/leaflet";
import { getStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { TextBox } from "@/components/ui/fields/text-box";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { loadLeaflet } from "@/lib/leaflet/load-leaflet";
import { useMessages } from "@/lib/messages";
import { pickFile } from "@/lib/platform/pick-file";
import type { FileBytes } from "@/lib/platform/pick-file-bytes";

import { MOST_TYPES, readSource } from "./read-source";

type Props = {
  back: ReactNode;
  text: string;
  onText: (text: string, isTyped: boolean) => void;
  onRead: (districts: District[]) => void;
};

type Way = "paste" | "file" | "box";

/** Pasted text goes into the box, to be corrected there. Nobody corrects a whole town's table. */
const LONGEST_EDITABLE = 20_000;

export function SourceStep({ back, text, onText, onRead }: Props): ReactNode {
  const [t, today, holidays] = [useMessages(), useToday(), useHolidayBook().dates];
  const { source: say, problems, notLoaded } = t.leaflet;
  const [way, setWay] = useState<Way>();
  const [failure, setFailure] = useState<string>();

  async function read(source: string | FileBytes): Promise<void> {
    const leaflet = await loadLeaflet().catch(() => undefined);
    if (!leaflet) return setFailure(notLoaded);
    const reading = await readSource(source, leaflet, { today, holidays });
    if ("districts" in reading) return onRead(reading.districts);
    const own = { nothing_found: say.nothingFound, too_many_types: say.tooManyTypes(MOST_TYPES) };
    setFailure({ ...problems, ...own }[reading.refusal]);
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => "");
    if (!copied.trim()) return setFailure(say.noClipboard);
    if (copied.length <= LONGEST_EDITABLE) onText(copied, false);
    await read(copied);
  }

  const openFile = (): Promise<void> =>
    pickFile()
      .then((file) => file && read(file))
      .catch(() => setFailure(say.fileFailed));

  const [start, isBusy] = useAction((chosen: Way) => {
    Keyboard.dismiss();
    setWay(chosen);
    setFailure(undefined);
    return { paste, file: openFile, box: () => read(text) }[chosen]();
  });
  const button = (own: Way, label: string, isMain: boolean): ReactNode => (
    <ActionButton
      kind={isMain ? "primary" : "secondary"}
      label={label}
      busy={isBusy && way === own}
      onPress={() => start(own)}
    />
  );
  const hasText = text.trim() !== "";

  return (
    <Page title={say.title} leading={back}>
      <AppText tone="muted">{say.intro}</AppText>
      <View style={styles.group}>
        {button("paste", say.paste, !hasText)}
        {button("file", say.file, false)}
        {failure !== undefined && way !== "box" && <Notice kind="error" text={failure} />}
      </View>
      <View style={styles.group}>
        <TextBox
          multiline
          numberOfLines={5}
          label={say.text}
          placeholder={say.example}
          value={text}
          error={way === "box" ? failure : undefined}
          autoCorrect={false}
          autoCapitalize="none"
          onChangeText={(value) => {
            setFailure(undefined);
            onText(value, true);
          }}
        />
        {hasText && button("box", say.read, true)}
      </View>
      <AppText size="small" tone="muted">
        {say.private}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
