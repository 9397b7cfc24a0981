import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** The icon that accompanies a tone, so that colour is never the only signal. */
export const getToneIcon = (tone) => TONE_ICONS[tone] ?? Info;
