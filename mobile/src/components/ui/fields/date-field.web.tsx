import { LIMITS } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { usePalette } from "../theme";
import { browserFieldStyle } from "./browser-field";
import type { DateFieldProps } from "./picker-props";

export function DateField({ label, value, invalid, onChange }: DateFieldProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      min={LIMITS.earliestAnchor}
      max={LIMITS.latestAnchor}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={browserFieldStyle(usePalette(), invalid)}
    />
  );
}
