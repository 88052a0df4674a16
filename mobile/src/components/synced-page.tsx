import type { ReactNode } from "react";

import { refresh } from "@/lib/sync/refresh";

import { ConnectionBanner } from "./connection-banner";
import { EditNoticeTray } from "./edit-notice-tray";
import { Page, type PageProps } from "./ui/page";

/** A page of synced data: with the offline banner, pull to refresh, and edits that need an answer. */
export function SyncedPage(props: PageProps): ReactNode {
  return (
    <Page
      banner={<ConnectionBanner />}
      footer={<EditNoticeTray />}
      onRefresh={refresh}
      {...props}
    />
  );
}
