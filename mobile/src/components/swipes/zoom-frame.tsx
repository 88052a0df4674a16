import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

export type Zoom = { zoomBy: (factor: number) => void };

type Props = { ref: Ref<Zoom>; maxScale: number; children: ReactNode };

/** Fills its parent. What is in it can be pinched, dragged and double-tapped. */
export function ZoomFrame({ ref, maxScale, children }: Props): ReactNode {
  const frame = useRef<ResumableZoomRefType>(null);
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => frame.current?.zoom(frame.current.getState().scale * factor),
  }));
  return (
    <ResumableZoom ref={frame} maxScale={maxScale} extendGestures>
      {children}
    </ResumableZoom>
  );
}
