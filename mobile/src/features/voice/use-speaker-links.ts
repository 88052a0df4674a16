import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { components } from "@/lib/api/schema";
import { device, useDevice } from "@/lib/store/store";

type SpeakerLink = components["schemas"]["SpeakerLink"];

type SpeakerLinks = {
  /** Undefined until the server has answered. */
  links: SpeakerLink[] | undefined;
  failed: boolean;
  createCode: () => Promise<void>;
  unlink: (id: string) => Promise<void>;
};

const WAITING_POLL_MS = 2000;

/** Asks again every few seconds while a code is open, to see it redeemed or expired. */
export function useSpeakerLinks(): SpeakerLinks {
  const queryClient = useQueryClient();
  const queryKey = [
    "speaker-links",
    useDevice((state) => state.session?.token),
    useDevice((state) => state.account?.household?.id),
  ];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => device.call((api) => api.GET("/voice-links")),
    refetchInterval: ({ state }) =>
      state.error || state.data?.some(({ status }) => status === "pending")
        ? WAITING_POLL_MS
        : false,
  });
  const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  return {
    links: data,
    failed: isError,
    createCode: () => device.call((api) => api.POST("/voice-links")).then(reload),
    unlink: (id) =>
      device
        .call((api) => api.DELETE("/voice-links/{id}", { params: { path: { id } } }))
        .then(() => {})
        .finally(reload),
  };
}
