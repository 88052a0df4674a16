import type { District } from "@garbage/leaflet";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";

import { confirmDiscard } from "@/components/confirm-discard";
import { NotLoaded } from "@/components/not-loaded";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { Page } from "@/components/ui/page";
import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/platform/browser-guard";
import { useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { DistrictStep } from "./district-step";
import { type Choices, NO_CHOICES } from "./merge/plan";
import { ReviewStep } from "./review-step";
import { SourceStep } from "./source-step";

const goBack = (): void => router.back();

/** Three steps on one route: the text or file, the district if there are several, and the review. */
export function ImportScreen(): ReactNode {
  const [t, types, navigation] = [useMessages(), useTypes(), useNavigation()];
  useRefreshOnFocus();
  const [text, setText] = useState({ value: "", isTyped: false });
  const [districts, setDistricts] = useState<District[]>();
  const [query, setQuery] = useState("");
  const [picked, setPicked] = useState<District>();
  const [choices, setChoices] = useState<Choices>(NO_CHOICES);
  const [stage, setStage] = useState<"open" | "saving" | "done">("open");
  const district = districts?.length === 1 ? districts[0] : picked;

  // Every way back goes one step, and asks first if that would lose the user's work.
  const hasTyped = text.isTyped && text.value.trim() !== "";
  const isGuarded = stage !== "done" && (districts !== undefined || hasTyped);
  useBrowserGuard(isGuarded, goBack);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (stage === "saving") return;
    const losesWork = !districts || choices.toggled.size + choices.entered.size > 0;
    if (losesWork && !(await confirmDiscard(t))) return;
    setChoices(NO_CHOICES);
    if (picked) setPicked(undefined);
    else if (districts) setDistricts(undefined);
    else navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (stage === "done") router.dismissTo("/calendar");
  }, [stage]);

  const back = <IconOnlyButton icon="previous" label={t.common.back} onPress={goBack} />;
  if (!types) {
    return (
      <Page title={t.leaflet.source.title} leading={back}>
        <NotLoaded />
      </Page>
    );
  }
  if (district) {
    return (
      <ReviewStep
        back={back}
        district={district}
        choices={choices}
        onChoose={setChoices}
        onStage={setStage}
      />
    );
  }
  if (districts) {
    return (
      <DistrictStep
        back={back}
        districts={districts}
        query={query}
        onQuery={setQuery}
        onPick={setPicked}
      />
    );
  }
  return (
    <SourceStep
      back={back}
      text={text.value}
      onText={(value, isTyped) => {
        // The Paste button does not replace what the user has typed.
        if (isTyped || !hasTyped) setText({ value, isTyped });
      }}
      onRead={(read) => {
        setQuery("");
        setDistricts(read);
      }}
    />
  );
}
