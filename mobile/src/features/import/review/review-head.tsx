// Above the review's types: the district, how far the reading can be trusted, and the page.
import type { District } from "@garbage/leaflet";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";

import { hasUnreadCalendar } from "../merge/plan-import";
import { PageViewer } from "../pages/page-viewer";
import type { Reading } from "../source/reading";

function doubtText(district: District, { form }: Reading, t: Messages): string {
  const say = t.leaflet.doubt;
  if (form === "photo") return say.photo;
  if (district.types.length === 0) return form === "pdf" ? say.pdf : say.nothing;
  return hasUnreadCalendar(district) ? say.drafts : say.little;
}

type Props = { reading: Reading; district: District; hasTypes: boolean };

export function ReviewHead({ reading, district, hasTypes }: Props): ReactNode {
  const t = useMessages();
  // With nothing read beside it, a lone name may be any words on the page.
  const hasName = district.name !== "" && (hasTypes || reading.districts.length > 1);
  return (
    <>
      {hasName && (
        <AppText size="strong" numberOfLines={3}>
          {district.name}
        </AppText>
      )}
      {district.isLittleUnderstood && <Notice text={doubtText(district, reading, t)} />}
      {reading.pages && <PageViewer pages={reading.pages} share={hasTypes ? 0.22 : 0.48} />}
    </>
  );
}
