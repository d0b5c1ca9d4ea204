import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { followBackButton } from "../device/index.js";
import { useGate, useMayShowRoadside } from "../hooks/useAccount.js";
import { useNewBuild } from "../hooks/useNewBuild.js";
import { useScreenToResume } from "../hooks/useScreenToResume.js";
import { useSession } from "../hooks/useSession.js";
import { BlockedScreen } from "../screens/account/BlockedScreen.js";
import { FirstPasswordScreen } from "../screens/account/FirstPasswordScreen.js";
import { SignInScreen } from "../screens/account/SignInScreen.js";
import { RoadsideScreen } from "../screens/driver/RoadsideScreen.js";
import { useColors } from "../styles/theme.js";
import { MainNavigator } from "./MainNavigator.js";

const Root = createNativeStackNavigator();

const GATES = {
  signIn: { name: "SignIn", getComponent: () => SignInScreen },
  password: { name: "FirstPassword", getComponent: () => FirstPasswordScreen },
  inactive: { name: "Blocked", getComponent: () => BlockedScreen },
  unchecked: { name: "Blocked", getComponent: () => BlockedScreen },
  open: { name: "Main", getComponent: () => MainNavigator },
};

const only = (name, state) => ({ routes: [{ name, state }] });

/** An app that was killed in the middle of a draft reopens there. */
function stateToResume(name) {
  if (!name) return undefined;
  return only("Main", only("Screens", { index: 1, routes: [{ name: "Home" }, { name }] }));
}

export function RootNavigator() {
  const screenToResume = useScreenToResume();
  const navigation = useNavigationContainerRef();
  useNewBuild(navigation);
  const colors = useColors();
  const gate = useGate();
  const { user } = useSession();
  const mayShowRoadside = useMayShowRoadside();
  const [initialState] = useState(() =>
    gate === "open" ? stateToResume(screenToResume()) : undefined,
  );
  const base = colors.dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => followBackButton(navigation)}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{
        ...base,
        colors: { ...base.colors, background: colors.background, card: colors.card },
      }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen {...GATES[gate]} navigationKey={user?.id} />
        {/* Outside the drawer, so that it outlives a block and leads to no other record. */}
        {mayShowRoadside && (
          <Root.Screen
            name="Roadside"
            getComponent={() => RoadsideScreen}
            navigationKey={user.id}
          />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
