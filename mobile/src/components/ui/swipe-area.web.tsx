import { type ReactNode, useRef } from "react";

const TAP_SLOP = 10;

/** A browser ends a mouse drag with a click, which would open whatever was being swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  const downAt = useRef(0);
  return (
    <div
      style={{ display: "contents" }}
      onPointerDownCapture={({ clientX }) => void (downAt.current = clientX)}
      onClickCapture={(event) => {
        const byPointer = event.detail > 0;
        if (byPointer && Math.abs(event.clientX - downAt.current) > TAP_SLOP)
          event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
