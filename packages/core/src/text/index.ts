// Every word a driver reads, in English: one file per part of the product.
import { account } from "./account";
import { changes } from "./changes";
import { chat } from "./chat";
import { chatDelivery } from "./chat-delivery";
import { common } from "./common";
import { device } from "./device";
import { incidents } from "./incidents";
import { location } from "./location";
import { photos } from "./photos";
import { places } from "./places";
import { queue } from "./queue";
import { refusals } from "./refusals";
import { report } from "./report";
import { rules } from "./rules";
import { statuses } from "./statuses";
import { sync } from "./sync";
import { tasks } from "./tasks";

export const text = {
  account,
  changes,
  chat,
  chatDelivery,
  common,
  device,
  incidents,
  location,
  photos,
  places,
  queue,
  refusals,
  report,
  rules,
  statuses,
  sync,
  tasks,
};
