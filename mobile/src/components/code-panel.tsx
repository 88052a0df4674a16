import type { ReactNode } from "react";

import { Panel } from "./panel";
import { Words } from "./words";

type Props = { code: string; help: string; children?: ReactNode };

/** A code or key for the user to copy, and what it is good for. */
export function CodePanel({ code, help, children }: Props): ReactNode {
  return (
    <Panel>
      <Words selectable testID="code" size="code" style={{ textAlign: "center" }}>
        {code}
      </Words>
      <Words size="small" tone="muted" style={{ textAlign: "center" }}>
        {help}
      </Words>
      {children}
    </Panel>
  );
}
