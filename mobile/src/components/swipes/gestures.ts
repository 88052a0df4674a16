// Everything that needs Reanimated or the gesture handler. Screens import it through ./index.
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";

export { MonthPager } from "./month-pager";
export { ZoomFrame } from "./zoom-frame";
