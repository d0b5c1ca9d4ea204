import { createDrawerNavigator } from "@react-navigation/drawer";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { NewsWatcher } from "../components/alert/NewsWatcher.js";
import { addressBar } from "../device/index.js";
import { useHasSidebar } from "../hooks/useHasSidebar.js";
import { useSession } from "../hooks/useSession.js";
import { stackAt } from "./addresses.js";
import { DrawerMenu } from "./DrawerMenu.js";
import { routesFor } from "./routes.js";
import { useAddressBar } from "./useAddressBar.js";

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

function Screens() {
  const { user } = useSession();
  const listeners = useAddressBar();
  return (
    <>
      <NewsWatcher />
      <Stack.Navigator screenListeners={listeners} screenOptions={{ headerShown: false }}>
        {routesFor(user).map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </>
  );
}

export function MainNavigator() {
  const hasSidebar = useHasSidebar();
  const { user } = useSession();
  const [state] = useState(() => stackAt(user, addressBar.read()));
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: hasSidebar ? "permanent" : "front",
        drawerStyle: { width: 272, borderRightWidth: 0 },
        // An edge swipe would fight the back gesture and the signature pad.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Screens" component={Screens} initialParams={state && { state }} />
    </Drawer.Navigator>
  );
}
