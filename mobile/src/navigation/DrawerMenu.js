import { useDrawerStatus } from "@react-navigation/drawer";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { can } from "@tih/rules";
import { useContext } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SwitchDriverButton } from "../components/account/SwitchDriverButton.js";
import { AlertCount } from "../components/alert/AlertCount.js";
import { Icon } from "../components/ui/Icon.js";
import { Text } from "../components/ui/Text.js";
import { Touch } from "../components/ui/Touch.js";
import { useHasSidebar } from "../hooks/useHasSidebar.js";
import { useSession } from "../hooks/useSession.js";
import { RADIUS, themed, useColors } from "../styles/theme.js";
import { routesFor } from "./routes.js";

export function DrawerMenu({ state, navigation }) {
  const styles = useStyles();
  const root = useContext(NavigationContainerRefContext);
  const { onBar } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { user, fleet } = useSession();
  const isOpen = useDrawerStatus() === "open";
  const hasSidebar = useHasSidebar();
  // A closed drawer is only off screen: its entries would still take the keyboard's focus.
  if (!isOpen && !hasSidebar) return null;

  const entries = routesFor(user).filter((route) => route.menu);
  const home = entries[0].name;
  const stack = state.routes[0].state;
  const isEntry = ({ name }) => entries.some((entry) => entry.name === name);
  const current = stack?.routes.filter(isEntry).pop()?.name ?? home;

  function open(name) {
    navigation.closeDrawer();
    // Home stays underneath, for Android's back button.
    const routes = [...new Set([home, name])].map((route) => ({ name: route }));
    // A reset goes to the stack on show, whose screens may ask before they are left.
    root.reset({ index: routes.length - 1, routes });
  }

  return (
    <ScrollView role="navigation" contentContainerStyle={{ paddingBottom: bottom }}>
      <View style={[styles.who, { paddingTop: top + 16 }]}>
        <Icon name="person-circle-outline" size={48} color={onBar} />
        <Text variant="strong" style={styles.onBar}>
          {user.name}
        </Text>
        <Text variant="detail" style={styles.onBar}>
          {fleet.name}
        </Text>
      </View>
      {entries.map(({ name, menu }) => {
        const tone = name === current ? "primary" : undefined;
        return (
          <View key={name}>
            <Touch
              aria-current={tone && "page"}
              onPress={() => open(name)}
              style={[styles.entry, tone && styles.current]}
            >
              <Icon name={menu.icon} tone={tone} />
              <Text variant="strong" tone={tone}>
                {menu.label}
              </Text>
            </Touch>
            {name === "DefectAlerts" && <AlertCount />}
          </View>
        );
      })}
      {can(user, "drive") && <SwitchDriverButton style={{ margin: 16 }} />}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  who: { padding: 16, marginBottom: 8, gap: 2, backgroundColor: colors.bar },
  onBar: { color: colors.onBar },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    marginHorizontal: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  current: { backgroundColor: colors.primary.tint },
}));
