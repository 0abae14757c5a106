import "./src/configure-zod";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import "./src/lifecycle";
import { prepareOfflineStart } from "./src/platform/offline-start";

registerRootComponent(App);
prepareOfflineStart();
