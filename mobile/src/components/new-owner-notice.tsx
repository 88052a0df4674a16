import { type ReactNode, useEffect } from "react";

import { useMessages } from "@/lib/messages";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import type { Household } from "@/lib/storage/records";
import { device, useDevice } from "@/lib/store/store";
import { useStored } from "@/lib/store/use-stored";

import { Notice } from "./ui/notice";

/** A founder joins within this time of the household's creation, since both are one request. */
const FOUNDING_MS = 1000;

function isFounder({ members, createdAt }: Household, userId: string): boolean {
  const joinedAt = members.find((member) => member.userId === userId)?.joinedAt ?? createdAt;
  const isFirst = members.every((member) => member.joinedAt >= joinedAt);
  return isFirst && Date.parse(joinedAt) - Date.parse(createdAt) < FOUNDING_MS;
}

function RoleNotice({ household, userId }: { household: Household; userId: string }): ReactNode {
  const t = useMessages();
  const [knownRole, keepRole] = useStored(
    device.storage,
    STORAGE_KEYS.knownRole(userId, household.id),
  );
  const isOwner = household.ownerId === userId;
  useEffect(() => {
    if (!isOwner && (knownRole === null || knownRole === "owner")) keepRole("member");
  }, [isOwner, knownRole, keepRole]);

  // With no stored role to compare, any owner but the founder must have been handed the household.
  const wasMember = knownRole === null ? !isFounder(household, userId) : knownRole === "member";
  if (!isOwner || !wasMember) return null;
  return (
    <Notice
      text={t.household.nowOwner(household.name)}
      actions={[{ label: t.common.ok, onPress: () => keepRole("owner") }]}
    />
  );
}

/** Tells a user that the household has been handed to them, once on each device. */
export function NewOwnerNotice(): ReactNode {
  const household = useDevice((state) => state.account?.household);
  const userId = useDevice((state) => state.session?.userId);
  return household && userId ? <RoleNotice household={household} userId={userId} /> : null;
}
