import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";

import { useOverdueCount } from "@/hooks/queries/aliquotQueries";
import { useWindowLayout } from "@/hooks/navigation/useWindowLayout";
import { endSelection } from "@/hooks/store/selectionStore";
import { TabBar } from "@/navigation/TabBar";
import { TabStack } from "@/navigation/TabStack";
import { DueScreen } from "@/screens/due/DueScreen";
import { FreezersScreen } from "@/screens/freezers/FreezersScreen";
import { ScanScreen } from "@/screens/scan/ScanScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { getText } from "@/utils/locale";

const Tab = createBottomTabNavigator();

const TABS = [
  {
    rootName: "Freezers",
    rootScreen: FreezersScreen,
    icon: "fridge-industrial-outline",
    columnLimit: 3,
  },
  { rootName: "Search", rootScreen: SearchScreen, icon: "magnify", columnLimit: 2 },
  { rootName: "Scan", rootScreen: ScanScreen, icon: "barcode-scan", columnLimit: 1 },
  { rootName: "Due", rootScreen: DueScreen, icon: "clock-outline", columnLimit: 2 },
  { rootName: "Settings", rootScreen: SettingsScreen, icon: "cog-outline", columnLimit: 1 },
];

export function TabNavigator() {
  const { hasRail } = useWindowLayout();
  const overdueCount = useOverdueCount().data;
  // A selection hides the tab bar, so it must not outlive the tabs.
  useEffect(() => endSelection, []);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isRail={hasRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? "left" : "bottom" }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.rootName}
          name={`${tab.rootName}Tab`}
          options={{
            title: getText(`tabs.${tab.rootName.toLowerCase()}`),
            iconName: tab.icon,
            tabBarBadge: tab.rootName === "Due" ? overdueCount : undefined,
            // The Scan tab always opens on the camera.
            popToTopOnBlur: tab.rootName === "Scan",
          }}
        >
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
