import { wallClockIn } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { BackButton } from "@/components/ui/back-button";
import { CodePanel } from "@/components/ui/code-panel";
import { showDialog } from "@/components/ui/overlays/dialog";
import { Page } from "@/components/ui/page";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useAction } from "@/components/use-action";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";
import { fullDateAndTime } from "@/lib/messages/wording";
import { timeZoneOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { useSpeakerLinks } from "./use-speaker-links";

const LONGEST_NAME = 32;
const KEPT = 8;

/** A speaker's name on screen. A long id, such as a vendor makes, is cut to its two ends. */
function shortName(assistantUserId: string): string {
  const characters = [...assistantUserId];
  return characters.length > LONGEST_NAME
    ? [...characters.slice(0, KEPT), "…", ...characters.slice(-KEPT)].join("")
    : assistantUserId;
}

export function VoiceScreen(): ReactNode {
  const messages = useMessages();
  const { voice: t, common } = messages;
  const timeZone = useDevice(timeZoneOf);
  const { links, failed, createCode, unlink } = useSpeakerLinks();
  const pending = links?.find((link) => link.status === "pending");
  const linked = links?.filter((link) => link.status === "linked") ?? [];
  const timeAt = (instant: string): string => wallClockIn(timeZone, new Date(instant)).time;

  const [link, isLinking] = useAction(createCode);
  const [confirmUnlink] = useAction(async (id: string, name: string) => {
    if (
      await showDialog({
        title: t.unlinkTitle(name),
        body: t.unlinkBody,
        action: t.unlink,
        cancel: common.cancel,
      })
    )
      await unlink(id);
  });

  function status(): string {
    if (failed) return t.unknown;
    if (!links) return common.loading;
    if (pending) return t.waiting;
    return linked.length > 0 ? t.linked : t.notLinked;
  }

  return (
    <Page title={t.title} leading={<BackButton to="/settings" />}>
      <Section title={t.status}>
        <RowPanel>
          <Row label={status()} />
          {linked.map(({ id, linkedAt, assistantUserId = "" }) => (
            <Row
              key={id}
              label={t.speaker(shortName(assistantUserId))}
              detail={t.linkedSince(fullDateAndTime(linkedAt, timeZone, messages))}
            >
              <ActionButton
                kind="danger"
                label={t.unlink}
                onPress={() => confirmUnlink(id, shortName(assistantUserId))}
              />
            </Row>
          ))}
        </RowPanel>
      </Section>
      {pending && (
        <>
          <CodePanel code={pending.linkCode} help={t.codeHelp(timeAt(pending.codeExpiresAt))} />
          <ZoneNote />
          <Section title={t.sayToLink}>
            <RowPanel>
              <Row label={t.quoted(t.linkPhrase(pending.linkCode))} />
            </RowPanel>
          </Section>
        </>
      )}
      <ActionButton
        kind={links?.length ? "secondary" : "primary"}
        label={pending ? t.newCode : linked.length > 0 ? t.linkAnother : t.link}
        busy={isLinking}
        onPress={link}
      />
      <Section title={t.ask}>
        <RowPanel>
          {t.phrases.map((phrase) => (
            <Row key={phrase} label={t.quoted(phrase)} />
          ))}
        </RowPanel>
      </Section>
    </Page>
  );
}
