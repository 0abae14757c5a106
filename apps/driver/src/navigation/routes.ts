import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Tasks: undefined;
  Chat: undefined;
  RoadServices: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Registration: undefined;
  AwaitingApproval: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TaskDetail: { taskId: string };
  /** `correctsId` names a refused report that is being corrected and sent again. */
  StatusConfirm: { taskId: string; stepKey: string; correctsId?: string };
  Outbox: undefined;
  /** `draft` is put into the composer, for the driver to finish and send. */
  Conversation: { channelId: string; draft?: string };
  FindChannel: undefined;
  NewThread: undefined;
  /** Shown from the phone while its file is there, and from the server after that. */
  PhotoViewer: { photoId: string };
  IncidentReport: { correctsId?: string } | undefined;
  IncidentHistory: undefined;
};

/** For components below a screen: `useNavigation<StackNavigation>()`. */
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
