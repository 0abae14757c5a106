import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { client } from "../client";
import { AwaitingApproval } from "../screens/AwaitingApproval";
import { Conversation } from "../screens/Conversation";
import { FindChannel } from "../screens/FindChannel";
import { IncidentHistory } from "../screens/IncidentHistory";
import { IncidentReport } from "../screens/IncidentReport";
import { NewThread } from "../screens/NewThread";
import { Outbox } from "../screens/Outbox";
import { PhotoViewer } from "../screens/PhotoViewer";
import { Registration } from "../screens/Registration";
import { SignIn } from "../screens/SignIn";
import { StatusConfirm } from "../screens/StatusConfirm";
import { TaskDetail } from "../screens/TaskDetail";
import { useIsApproved } from "../use-client";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";
import { StackScreenLayout } from "./ScreenLayout";

const Stack = createNativeStackNavigator<StackRoutes>();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: "slide_from_right",
  // In a browser a covered "card" loses its size, and a long list its place. ScreenLayout hides it instead.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

/** The screens that the session allows. The first one listed is where the driver lands. */
export function RootStack(): ReactElement {
  const isSignedIn = useStore(client.session.store, (session) => session.user !== null);
  const isApproved = useIsApproved();

  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
    >
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignIn} />
          <Stack.Screen name="Registration" component={Registration} />
        </Stack.Group>
      )}
      {/* The key starts the stack afresh when the approval changes. */}
      {isSignedIn && (
        <Stack.Group navigationKey={isApproved ? "approved" : "waiting"}>
          {!isApproved && <Stack.Screen name="AwaitingApproval" component={AwaitingApproval} />}
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Conversation" component={Conversation} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewer} options={{ animation: "fade" }} />
        </Stack.Group>
      )}
      {isApproved && (
        <Stack.Group>
          <Stack.Screen name="TaskDetail" component={TaskDetail} />
          <Stack.Screen name="StatusConfirm" component={StatusConfirm} />
          <Stack.Screen name="Outbox" component={Outbox} />
          <Stack.Screen name="IncidentReport" component={IncidentReport} />
          <Stack.Screen name="IncidentHistory" component={IncidentHistory} />
          <Stack.Screen name="FindChannel" component={FindChannel} />
          <Stack.Screen name="NewThread" component={NewThread} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
