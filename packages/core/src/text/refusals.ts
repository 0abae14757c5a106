export const refusals = {
  taskChanged: "Task changed by dispatcher",
};
