import type { NoticeTarget } from "@haulpost/client";
import { text } from "@haulpost/core";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { client } from "../client";
import { resumeAfterCamera } from "../components/use-camera";
import { notices, onNoticeTap } from "../platform/notifications";
import { forgetShownPhotos } from "../platform/remote-photo";
import { usePalette } from "../theme";
import { CurrentDriver } from "../use-client";
import { addresses } from "./addresses";
import { navigator, openNotice, targetInView } from "./navigator";
import { RootStack } from "./RootStack";

const DOCUMENT_TITLE = { formatter: () => text.common.appName };

/** Clears a task's or a conversation's notice as the driver comes to it, and as they leave it. */
function clearSeenNotices(): () => void {
  let inView: NoticeTarget = null;
  function clear(): void {
    if (AppState.currentState !== "active") return;
    if (inView) notices.clear(inView);
    inView = targetInView();
    if (inView) notices.clear(inView);
  }
  const stopListening = navigator.addListener("state", clear);
  const appState = AppState.addEventListener("change", clear);
  return () => {
    stopListening();
    appState.remove();
  };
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
    if (!driver) return forgetShownPhotos();
    if (!isReady) return;
    void resumeAfterCamera(driver.drafts);
    const stops = [clearSeenNotices(), onNoticeTap(openNotice)];
    return () => stops.forEach((stop) => stop());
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
