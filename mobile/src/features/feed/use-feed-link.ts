import { useQuery } from "@tanstack/react-query";

import { device, useDevice } from "@/lib/store/store";

type FeedLink = {
  /** Null when there is none. Undefined while that is not known. */
  url: string | null | undefined;
  failed: boolean;
  reload: () => Promise<unknown>;
  create: () => Promise<unknown>;
  replace: () => Promise<unknown>;
  end: () => Promise<unknown>;
};

const RETRY_MS = 5000;

const readFeed = (): Promise<{ path: string | null }> =>
  device.call((api) => api.GET("/me/calendar-feed"));
const createFeed = (): Promise<unknown> => device.call((api) => api.POST("/me/calendar-feed"));
const endFeed = (): Promise<unknown> => device.call((api) => api.DELETE("/me/calendar-feed"));

export function useFeedLink(): FeedLink {
  const { data, isError, refetch } = useQuery({
    queryKey: ["calendar-feed", useDevice((state) => state.session?.token)],
    queryFn: readFeed,
    // Another device may end the link, so one from an earlier visit is not shown.
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  });
  const path = isError ? undefined : data?.path;

  /** A change whose reply is lost may still have been made, so the server's state decides. */
  async function change(
    send: Promise<unknown>,
    isDone: (now: string | null) => boolean,
  ): Promise<void> {
    const [sent] = await Promise.allSettled([send]);
    const now = await refetch();
    if (sent.status === "rejected" && !(now.isSuccess && isDone(now.data.path))) throw sent.reason;
  }

  return {
    url: path && device.connection.serverUrl + path,
    failed: isError,
    reload: () => refetch(),
    // Check first: another device may have made a link, and a new one would silently end it.
    create: () =>
      change(
        readFeed().then((feed) => feed.path ?? createFeed()),
        (now) => now !== null,
      ),
    replace: () => change(createFeed(), (now) => now !== null && now !== path),
    end: () => change(endFeed(), (now) => now === null),
  };
}
