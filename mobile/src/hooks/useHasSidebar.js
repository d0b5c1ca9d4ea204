import { useWindowDimensions } from "react-native";
import { SIDEBAR_FROM_WIDTH } from "../styles/theme.js";

export const useHasSidebar = () => useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
