// Moves between screens for what no screen starts: a tapped notice, or a return from the camera.
import type { CameraOwner, NoticeTarget } from "@haulpost/client";
import { createNavigationContainerRef } from "@react-navigation/native";
import type { StackRoutes } from "./routes";

export const navigator = createNavigationContainerRef<StackRoutes>();

/** A driver who has lost approval has no task screens, and just sees the app open. */
export function openNotice(target: NoticeTarget): void {
  if (target === null) return;
  const has = (name: keyof StackRoutes): boolean => !!navigator.getRootState()?.routeNames.includes(name);
  if ("channelId" in target) navigator.navigate("Conversation", target);
  if ("taskId" in target && has("TaskDetail")) navigator.navigate("TaskDetail", target);
  if ("topic" in target && target.topic === "unsent" && has("Outbox")) navigator.navigate("Outbox");
}

/** The task or conversation on screen, if there is one. */
export function targetInView(): NoticeTarget {
  const route = navigator.getCurrentRoute();
  if (route?.name === "TaskDetail") return route.params as StackRoutes["TaskDetail"];
  return route?.name === "Conversation" ? (route.params as StackRoutes["Conversation"]) : null;
}

export function openCameraOwner(owner: CameraOwner): void {
  if (owner.kind === "chat") return navigator.navigate("Conversation", { channelId: owner.channelId });
  if (owner.kind === "incident")
    return navigator.navigate("IncidentReport", { correctsId: owner.correctsId });
  const { taskId, stepKey, correctsId } = owner;
  navigator.navigate("TaskDetail", { taskId }, { pop: true });
  navigator.navigate("StatusConfirm", { taskId, stepKey, correctsId });
}
