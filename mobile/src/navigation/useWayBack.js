import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";

/**
 * The screen under Roadside View goes when a sign-in ends or a block begins or lifts. This puts its
 * successor there, so that the report stays on show and Back still leads somewhere.
 */
export function useWayBack() {
  const navigation = useNavigation();
  const isAlone = useNavigationState((state) => state.routes.length === 1);
  useEffect(() => {
    if (!isAlone) return;
    const { routeNames, routes } = navigation.getState();
    navigation.reset({ index: 1, routes: [{ name: routeNames[0] }, ...routes] });
  }, [isAlone, navigation]);
}
