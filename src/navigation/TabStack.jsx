import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useContext } from "react";

import { ColumnContext } from "@/contexts/ColumnContext";
import { LiveQueriesContext } from "@/contexts/LiveQueriesContext";
import { MAP_SCREEN_OPTIONS, useStackOptions } from "@/navigation/useStackOptions";
import { WorkspaceLayout } from "@/navigation/WorkspaceLayout";
import { AliquotScreen } from "@/screens/aliquots/AliquotScreen";
import { BoxScreen } from "@/screens/boxes/BoxScreen";
import { CustodyLogScreen } from "@/screens/custody/CustodyLogScreen";
import { FreezerScreen } from "@/screens/freezers/FreezerScreen";
import { RackScreen } from "@/screens/racks/RackScreen";
import { SampleScreen } from "@/screens/samples/SampleScreen";
import { SamplesScreen } from "@/screens/samples/SamplesScreen";

const Stack = createNativeStackNavigator();

/**
 * A write refetches only each column's top screen and the one that going back reveals, so its cost
 * does not include the inventory-wide totals further down the stack or in other tabs.
 */
function LiveQueriesScope({ route, children }) {
  const { routes, isTabFocused } = useContext(ColumnContext);
  const isLive = isTabFocused && routes.slice(-2).some(({ key }) => key === route.key);
  return <LiveQueriesContext value={isLive}>{children}</LiveQueriesContext>;
}

/** One tab's stack: its own first screen, and the inventory screens that any tab can open. */
export function TabStack({ tab }) {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={(props) => <LiveQueriesScope {...props} />}
      layout={(props) => <WorkspaceLayout {...props} columnLimit={tab.columnLimit} />}
    >
      <Stack.Screen name={tab.rootName} component={tab.rootScreen} />
      <Stack.Screen name="Freezer" component={FreezerScreen} />
      <Stack.Screen name="Rack" component={RackScreen} />
      <Stack.Screen name="Box" component={BoxScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="Aliquot" component={AliquotScreen} />
      <Stack.Screen name="Samples" component={SamplesScreen} />
      <Stack.Screen name="Sample" component={SampleScreen} />
      <Stack.Screen name="CustodyLog" component={CustodyLogScreen} />
    </Stack.Navigator>
  );
}
