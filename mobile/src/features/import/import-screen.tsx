import type { District } from "@garbage/leaflet";
import { router, useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";

import { confirmDiscard } from "@/components/confirm-discard";
import { NotLoaded } from "@/components/not-loaded";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { Page } from "@/components/ui/page";
import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/platform/browser-guard";
import { typesOf } from "@/lib/store/selectors";
import { device, useTypes } from "@/lib/store/store";
import { copyCalendar } from "@/lib/store/unsaved-type";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { DistrictStep } from "./district/district-step";
import { type Choices, NO_CHOICES } from "./merge/plan";
import { yearOpeningOf } from "./pages/year-opening";
import { ReviewStep } from "./review/review-step";
import type { Reading } from "./source/reading";
import { type Box, SourceStep, hasTypedText } from "./source/source-step";

const goBack = (): void => router.back();
const countTypes = (): number => typesOf(device.state)?.length ?? 0;

/** Three steps on one route: the text or file, the district if there are several, and the review. */
export function ImportScreen(): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const navigation = useNavigation();
  useRefreshOnFocus();
  const [box, setBox] = useState<Box>({ text: "", isTyped: false });
  const [reading, setReading] = useState<Reading>();
  const [query, setQuery] = useState("");
  const [picked, setPicked] = useState<District>();
  const [choices, setChoices] = useState<Choices>(NO_CHOICES);
  const [stage, setStage] = useState<"open" | "copying" | "saving" | "done">("open");
  const district = reading?.districts.length === 1 ? reading.districts[0] : picked;

  // Every way back goes one step, and asks first if that would lose the user's work.
  const isGuarded =
    (stage === "open" || stage === "saving") && (reading !== undefined || hasTypedText(box));
  useBrowserGuard(isGuarded, goBack);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (stage === "saving") return;
    const losesWork = !reading || choices !== NO_CHOICES;
    if (losesWork && !(await confirmDiscard(t))) return;
    setChoices(NO_CHOICES);
    if (picked) setPicked(undefined);
    else if (reading) setReading(undefined);
    else navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (stage === "done") router.dismissTo("/calendar");
  }, [stage]);

  // The year view saves each copied type itself. If it has saved any, the import is done.
  const typesBeforeCopying = useRef(0);
  function copyByHand(): void {
    typesBeforeCopying.current = countTypes();
    setStage("copying");
    copyCalendar(yearOpeningOf(reading?.pages, district?.span));
  }
  useFocusEffect(
    useCallback(() => {
      const after = countTypes() > typesBeforeCopying.current ? "done" : "open";
      setStage((current) => (current === "copying" ? after : current));
    }, []),
  );

  const back = <IconOnlyButton icon="previous" label={t.common.back} onPress={goBack} />;
  if (!types) {
    return (
      <Page title={t.leaflet.source.title} leading={back}>
        <NotLoaded />
      </Page>
    );
  }
  if (reading && district) {
    return (
      <ReviewStep
        back={back}
        reading={reading}
        district={district}
        choices={choices}
        onChoose={setChoices}
        onStage={setStage}
        onCopyByHand={copyByHand}
      />
    );
  }
  if (reading) {
    return (
      <DistrictStep
        back={back}
        districts={reading.districts}
        query={query}
        onQuery={setQuery}
        onPick={setPicked}
        onCopyByHand={copyByHand}
      />
    );
  }
  return (
    <SourceStep
      back={back}
      box={box}
      onBox={(changes) => setBox((current) => ({ ...current, ...changes }))}
      onRead={(read) => {
        setQuery("");
        setReading(read);
      }}
      onCopyByHand={copyByHand}
    />
  );
}
