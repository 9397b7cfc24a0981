import Beer from "lucide-react-native/icons/beer";
import BottleWine from "lucide-react-native/icons/bottle-wine";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Flame from "lucide-react-native/icons/flame";
import GlassWater from "lucide-react-native/icons/glass-water";
import Grape from "lucide-react-native/icons/grape";
import Martini from "lucide-react-native/icons/martini";
import Utensils from "lucide-react-native/icons/utensils";
import Wine from "lucide-react-native/icons/wine";
import { StyleSheet } from "react-native";
import { gradients } from "@assets/colors";
import { radii } from "@assets/spacing";
import useAdapters from "@hooks/useAdapters";
import Icon from "../Icon";

const ICONS = {
  sparkling: Wine,
  wine: BottleWine,
  spirit: GlassWater,
  cocktail: Martini,
  beer: Beer,
  soft: CupSoda,
  food: Utensils,
  fruit: Grape,
  dessert: CakeSlice,
  shisha: Flame,
};

/** `iconName` is a menu item's `icon`. A name added after this release gets the food icon. */
const MenuItemTile = ({ iconName, size = 52, isDimmed = false }) => {
  const { Gradient } = useAdapters();

  return (
    <Gradient
      colors={gradients.menuItem}
      style={[styles.tile, { width: size, height: size }, isDimmed && styles.dimmed]}
    >
      <Icon icon={ICONS[iconName] ?? ICONS.food} size={Math.round(size * 0.46)} color="vip" />
    </Gradient>
  );
};

export default MenuItemTile;

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.chip },
  dimmed: { opacity: 0.4 },
});
