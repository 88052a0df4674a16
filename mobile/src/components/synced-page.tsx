import type { ReactNode } from "react";

import { refresh } from "@/lib/sync/refresh";

import { ConnectionBanner } from "./connection-banner";
import { EditNoticeTray } from "./edit-notice-tray";
import { Page, type PageProps } from "./ui/page";
import { LastActionBar } from "./undo-bar";

type Props = PageProps & { foldsNotices?: boolean };

/** A page of synced data: with the offline banner, pull to refresh, Undo, and edits to review. */
export function SyncedPage({ footer, foldsNotices, ...props }: Props): ReactNode {
  return (
    <Page
      banner={<ConnectionBanner />}
      footer={
        <>
          {footer}
          <LastActionBar />
          <EditNoticeTray startsFolded={foldsNotices} />
        </>
      }
      onRefresh={refresh}
      {...props}
    />
  );
}
