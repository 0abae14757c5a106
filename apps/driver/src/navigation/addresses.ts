import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "./routes";

/** Gives each screen an address in a browser, so that Back and Reload work. No link can steer the phone app. */
export const addresses: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    path: "app",
    screens: {
      SignIn: "sign-in",
      Registration: "register",
      AwaitingApproval: "awaiting-approval",
      Tabs: {
        screens: { Tasks: "tasks", Chat: "chat", RoadServices: "road-services", Profile: "profile" },
      },
      TaskDetail: "tasks/:taskId",
      StatusConfirm: "tasks/:taskId/report/:stepKey",
      Outbox: "waiting-to-send",
      Conversation: "chat/with/:channelId",
      FindChannel: "chat/channels",
      NewThread: "chat/new",
      PhotoViewer: "photos/:photoId",
      IncidentReport: "incidents/new",
      IncidentHistory: "incidents",
    },
  },
  getStateFromPath(path, options) {
    const route = getStateFromPath(path, options)?.routes[0];
    if (!route) return undefined;
    return { routes: [...routesUnder(route), route] };
  },
};

type LinkedRoute = NonNullable<ReturnType<typeof getStateFromPath>>["routes"][number];

/** After a reload, the screens that the driver came through are put back, so that each has a way back. */
function routesUnder({ name, params }: LinkedRoute): LinkedRoute[] {
  const tab = (tabName: string): LinkedRoute => ({ name: "Tabs", state: { routes: [{ name: tabName }] } });
  switch (name as keyof StackRoutes) {
    case "SignIn":
    case "AwaitingApproval":
    case "Tabs":
      return [];
    case "Registration":
      return [{ name: "SignIn" }];
    case "Conversation":
    case "FindChannel":
    case "NewThread":
      return [tab("Chat")];
    case "StatusConfirm":
      return [
        tab("Tasks"),
        { name: "TaskDetail", params: { taskId: (params as StackRoutes["StatusConfirm"]).taskId } },
      ];
    default:
      return [tab("Tasks")];
  }
}
