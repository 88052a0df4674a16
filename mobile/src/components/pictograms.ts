import type { Kind } from "@garbage/recurrence";
import type { LucideIconData } from "@lucide/icons";
import Apple from "@lucide/icons/icons/apple";
import BatteryMedium from "@lucide/icons/icons/battery-medium";
import BottleWine from "@lucide/icons/icons/bottle-wine";
import CanSoda from "@lucide/icons/icons/can-soda";
import CookingPot from "@lucide/icons/icons/cooking-pot";
import Droplet from "@lucide/icons/icons/droplet";
import Flame from "@lucide/icons/icons/flame";
import Leaf from "@lucide/icons/icons/leaf";
import Milk from "@lucide/icons/icons/milk";
import Newspaper from "@lucide/icons/icons/newspaper";
import Package from "@lucide/icons/icons/package";
import Plug from "@lucide/icons/icons/plug";
import Recycle from "@lucide/icons/icons/recycle";
import Shirt from "@lucide/icons/icons/shirt";
import ShoppingBag from "@lucide/icons/icons/shopping-bag";
import Sofa from "@lucide/icons/icons/sofa";
import SprayCan from "@lucide/icons/icons/spray-can";
import Wrench from "@lucide/icons/icons/wrench";

/** The picture of each kind of garbage, on screen and on paper. */
export const PICTOGRAMS: Record<Kind, LucideIconData> = {
  burnable: Flame,
  food: Apple,
  nonBurnable: CookingPot,
  plastic: ShoppingBag,
  pet: Milk,
  cans: CanSoda,
  glass: BottleWine,
  paper: Newspaper,
  cardboard: Package,
  cloth: Shirt,
  metal: Wrench,
  hazardous: BatteryMedium,
  sprayCans: SprayCan,
  garden: Leaf,
  bulky: Sofa,
  appliances: Plug,
  oil: Droplet,
  recyclables: Recycle,
};
