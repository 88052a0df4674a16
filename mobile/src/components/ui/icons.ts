// Each icon is imported by its own path, since Metro would bundle all that an index file names.
import CalendarDays from "@lucide/icons/icons/calendar-days";
import Check from "@lucide/icons/icons/check";
import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import ChevronUp from "@lucide/icons/icons/chevron-up";
import CircleExclamationPoint from "@lucide/icons/icons/circle-exclamation-point";
import Ellipsis from "@lucide/icons/icons/ellipsis";
import Info from "@lucide/icons/icons/info";
import List from "@lucide/icons/icons/list";
import Plus from "@lucide/icons/icons/plus";
import Printer from "@lucide/icons/icons/printer";
import Settings from "@lucide/icons/icons/settings";
import Sun from "@lucide/icons/icons/sun";
import Trash from "@lucide/icons/icons/trash";
import X from "@lucide/icons/icons/x";
import ZoomIn from "@lucide/icons/icons/zoom-in";
import ZoomOut from "@lucide/icons/icons/zoom-out";

export const ICONS = {
  today: Sun,
  calendar: CalendarDays,
  schedules: List,
  settings: Settings,
  previous: ChevronLeft,
  next: ChevronRight,
  expand: ChevronDown,
  collapse: ChevronUp,
  check: Check,
  add: Plus,
  close: X,
  remove: Trash,
  more: Ellipsis,
  print: Printer,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  hint: Info,
  error: CircleExclamationPoint,
};

export type IconName = keyof typeof ICONS;
