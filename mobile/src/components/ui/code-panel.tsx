import type { ReactNode } from "react";

import { AppText } from "./app-text";
import { Panel } from "./panel";

type Props = { code: string; help: string; children?: ReactNode };

/** A code or key for the user to copy, and what it is good for. */
export function CodePanel({ code, help, children }: Props): ReactNode {
  return (
    <Panel>
      <AppText selectable testID="code" size="code" style={{ textAlign: "center" }}>
        {code}
      </AppText>
      <AppText size="small" tone="muted" style={{ textAlign: "center" }}>
        {help}
      </AppText>
      {children}
    </Panel>
  );
}
