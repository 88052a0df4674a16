// Runs the ways to give a leaflet (paste, file, photo or typed text), one at a time.
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useAction } from "@/components/use-action";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { type Copied, readClipboard } from "@/lib/platform/copied";
import { type PickedFile, pickFile } from "@/lib/platform/pick-file";
import { pickPhotos } from "@/lib/platform/pictures";

import type { Upload } from "./pdf-progress";
import { readCopied, readFile } from "./read-source";
import { type Reading, type Refusal, readingOfPhotos } from "./reading";

export type Way = "paste" | "file" | "sameFile" | "photo" | "box";

type Outcome = Reading | Refusal | undefined;

type Handlers = {
  /** What stands in the text box. */
  boxed: Copied;
  onPasteButton: (copied: Copied) => void;
  onRead: (reading: Reading) => void;
};

type Source = {
  start: (way: Way) => void;
  /** The last one that was started. */
  way: Way | undefined;
  isBusy: boolean;
  refusal: Refusal["refusal"] | undefined;
  upload: Upload | undefined;
  cancel: () => void;
};

const fileFailed = (): Refusal => ({ refusal: "file_failed" });

export function useSource({ boxed, onPasteButton, onRead }: Handlers): Source {
  const context = { today: useToday(), holidays: useHolidayBook().dates };
  const [way, setWay] = useState<Way>();
  const [refusal, setRefusal] = useState<Refusal["refusal"]>();
  const [lastFile, setLastFile] = useState<PickedFile>();
  const [upload, setUpload] = useState<Upload>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function paste(): Promise<Outcome> {
    const copied = await readClipboard().catch(() => undefined);
    if (!copied?.text.trim() && !copied?.html) return { refusal: "no_clipboard" };
    onPasteButton(copied);
    return readCopied(copied, context);
  }

  async function open(file: PickedFile | undefined, signal: AbortSignal): Promise<Outcome> {
    if (!file) return undefined;
    setLastFile(file);
    const onProgress = (share: number): void => setUpload({ name: file.name, share });
    return readFile(file, context, { signal, onProgress });
  }

  const [start, isBusy] = useAction(async (chosen: Way) => {
    Keyboard.dismiss();
    setWay(chosen);
    setRefusal(undefined);
    running.current = new AbortController();
    const { signal } = running.current;
    const ways: Record<Way, () => Promise<Outcome>> = {
      paste,
      box: () => readCopied(boxed, context),
      file: () =>
        pickFile()
          .then((file) => open(file, signal))
          .catch(fileFailed),
      sameFile: () => open(lastFile, signal).catch(fileFailed),
      photo: () => pickPhotos().then((photos) => photos && readingOfPhotos(photos), fileFailed),
    };
    const outcome = await ways[chosen]();
    setUpload(undefined);
    if (!outcome || signal.aborted) return;
    if ("refusal" in outcome) setRefusal(outcome.refusal);
    else onRead(outcome);
  });

  return { start, way, isBusy, refusal, upload, cancel: () => running.current?.abort() };
}
