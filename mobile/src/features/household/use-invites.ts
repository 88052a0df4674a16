import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { components } from "@/lib/api/schema";
import type { Household } from "@/lib/storage/records";
import { device } from "@/lib/store/store";

export type OpenInvite = components["schemas"]["Invite"];

type Invites = {
  invites: OpenInvite[];
  failed: boolean;
  create: () => Promise<void>;
  withdraw: (code: string) => Promise<void>;
};

const REFRESH_MS = 15_000;

export function useInvites({ id, members }: Household): Invites {
  const queryClient = useQueryClient();
  const params = { path: { id } };
  // The members are in the key, because a join or a removal ends codes and outdates the list.
  const queryKey = ["invites", id, members.map(({ userId }) => userId)];
  const { data = [], isError } = useQuery({
    queryKey,
    queryFn: () => device.call((api) => api.GET("/households/{id}/invites", { params })),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });

  /** A request that failed may have reached the server all the same, so the list is fetched again. */
  async function change<T>(
    sent: Promise<T>,
    apply: (open: OpenInvite[], reply: T) => OpenInvite[],
  ): Promise<void> {
    await sent
      .then(async (reply) => {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<OpenInvite[]>(queryKey, (open = []) => apply(open, reply));
      })
      .finally(() => void queryClient.invalidateQueries({ queryKey: ["invites"] }));
  }
  const without = (open: OpenInvite[], code: string): OpenInvite[] =>
    open.filter((invite) => invite.code !== code);

  return {
    invites: data,
    failed: isError,
    create: () =>
      change(
        device.call((api) => api.POST("/households/{id}/invites", { params })),
        (open, invite) => [...without(open, invite.code), invite],
      ),
    withdraw: (code) =>
      change(
        device.call((api) =>
          api.POST("/households/{id}/invites/withdraw", { params, body: { code } }),
        ),
        (open) => without(open, code),
      ),
  };
}
