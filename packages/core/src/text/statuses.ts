import type { TaskStatus } from "../wire/statuses";

export const statuses: Record<TaskStatus, string> = {
  assigned: "Assigned",
  accepted: "Task accepted",
  en_route_to_loading: "En route to loading",
  arrived_at_loading: "Arrived at loading",
  loaded: "Loaded",
  en_route_to_unloading: "En route to unloading",
  arrived_at_unloading: "Arrived at unloading",
  unloaded: "Unloaded",
  returning: "Returning",
  completed: "Completed",
};
