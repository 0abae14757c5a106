import type { Drafts, FormRef, NoticeTarget } from "@haulpost/client";
import { text } from "@haulpost/core";
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { recoverPhoto } from "../platform/camera";
import { onNoticeTap } from "../platform/notifications";
import { usePalette } from "../theme";
import { CurrentDriver } from "../use-client";
import { addresses } from "./addresses";
import { RootStack } from "./RootStack";
import type { StackRoutes } from "./routes";

const navigator = createNavigationContainerRef<StackRoutes>();
const DOCUMENT_TITLE = { formatter: () => text.common.appName };

function openNotice(target: NoticeTarget): void {
  if (target === null) return;
  if ("channelId" in target) navigator.navigate("Conversation", target);
  else navigator.navigate("TaskDetail", target);
}

function reopenForm(form: FormRef): void {
  if (form.kind === "incident") return navigator.navigate("IncidentReport", { correctsId: form.correctsId });
  const { taskId, stepKey, correctsId } = form;
  navigator.navigate("TaskDetail", { taskId });
  navigator.navigate("StatusConfirm", { taskId, stepKey, correctsId });
}

/** Android may kill the app while its camera is open. The form comes back once, with the shot. */
async function resumeAfterCamera(drafts: Drafts): Promise<void> {
  const { interrupted } = drafts.store.getState();
  if (!interrupted) return;
  const shot = await recoverPhoto();
  if (shot) await drafts.addPhoto(interrupted, shot);
  await drafts.cameraClosed();
  reopenForm(interrupted);
}

export function Navigation(): ReactElement {
  const { page } = usePalette();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const driver = useStore(client.session.store, (session) => session.user && session.driver);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady || !driver) return;
    void resumeAfterCamera(driver.drafts);
    return onNoticeTap(openNotice);
  }, [isReady, driver]);

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={addresses}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <CurrentDriver value={driver}>
        <RootStack />
      </CurrentDriver>
    </NavigationContainer>
  );
}
