import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { showDialog } from "@/components/ui/overlays/dialog";
import { showToast } from "@/components/ui/overlays/toast";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { removeMember, transferOwnership, withdrawOpenInvites } from "@/lib/account/household";
import { namesakeNumber } from "@/lib/account/member-names";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { fullDateAndTime } from "@/lib/messages/wording";
import type { Household } from "@/lib/storage/records";
import { device, useDevice } from "@/lib/store/store";

type Props = { household: Household; member: Household["members"][number]; canManage: boolean };

export function MemberRow({ household, member, canManage }: Props): ReactNode {
  const messages = useMessages();
  const { household: t, common } = messages;
  const { userId, role } = member;
  const number = namesakeNumber(household.members, member);
  const displayName = number ? t.numbered(member.displayName, number) : member.displayName;
  const detail = number
    ? t.roleSince(t.roles[role], fullDateAndTime(member.joinedAt, household.timezone, messages))
    : t.roles[role];
  const isSelf = useDevice(({ session }) => session?.userId === userId);
  const queryClient = useQueryClient();

  /** Resolves to false, and says so, if the member was gone before the request arrived. */
  async function reachesMember(request: Promise<void>): Promise<boolean> {
    try {
      await request;
      return true;
    } catch (error) {
      if (!isApiError(error, "not_found")) throw error;
      showToast(t.alreadyGone(displayName));
      return false;
    }
  }

  const [promote, isPromoting] = useAction(async () => {
    const question = {
      title: t.makeOwnerTitle(displayName),
      body: t.makeOwnerBody,
      action: t.makeOwner,
      cancel: common.cancel,
    };
    if (await showDialog(question))
      await reachesMember(transferOwnership(device, household.id, userId));
  });
  const [remove, isRemoving] = useAction(async () => {
    const question = {
      title: t.removeTitle(displayName),
      body: t.removeBody,
      action: t.remove,
      cancel: common.cancel,
    };
    if (!(await showDialog(question))) return;
    if (await reachesMember(removeMember(device, household.id, userId))) return;
    // The member had left already, but the dialog promised that unused codes stop working.
    await withdrawOpenInvites(device, household.id);
    await queryClient.invalidateQueries({ queryKey: ["invites"] });
  });

  return (
    <View role="group" aria-label={displayName}>
      <Row label={isSelf ? t.you(displayName) : displayName} detail={detail} />
      {canManage && (
        <View style={styles.actions}>
          <ActionButton kind="quiet" label={t.makeOwner} busy={isPromoting} onPress={promote} />
          <ActionButton kind="danger" label={t.remove} busy={isRemoving} onPress={remove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", marginTop: -SPACE.md },
});
