import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Chat } from "../screens/Chat";
import { Profile } from "../screens/Profile";
import { RoadServices } from "../screens/RoadServices";
import { Tasks } from "../screens/Tasks";
import { useIsApproved } from "../use-client";
import type { TabRoutes } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  const isApproved = useIsApproved();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      <Tab.Screen name="Tasks" component={Tasks} />
      <Tab.Screen name="Chat" component={Chat} />
      {isApproved && <Tab.Screen name="RoadServices" component={RoadServices} />}
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
}
