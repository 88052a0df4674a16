import type { ReactNode } from "react";

import { refresh } from "@/lib/sync/refresh";

import { ConnectionBanner } from "./connection-banner";
import { EditNoticeTray } from "./edit-notice-tray";
import { Page, type PageProps } from "./ui/page";

type Props = PageProps & { foldsNotices?: boolean };

/** A page of synced data: with the offline banner, pull to refresh, and edits that need an answer. */
export function SyncedPage({ footer, foldsNotices, ...props }: Props): ReactNode {
  return (
    <Page
      banner={<ConnectionBanner />}
      footer={
        <>
          {footer}
          <EditNoticeTray startsFolded={foldsNotices} />
        </>
      }
      onRefresh={refresh}
      {...props}
    />
  );
}
