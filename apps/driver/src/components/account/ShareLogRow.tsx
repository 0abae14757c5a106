import { text } from "@haulpost/core";
import Constants from "expo-constants";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { readLog } from "../../platform/log";
import { shareText } from "../../platform/share";
import { Avatar, ErrorNote, ListRow } from "../../ui";
import { useAttempt } from "../use-attempt";

const words = text.device.log;

async function shareLog(): Promise<void> {
  const build = [text.common.appName, Constants.expoConfig?.version, Platform.OS, Platform.Version].join(" ");
  await shareText("haulpost-log", `${build}\n${(await readLog()) || words.empty}\n`);
}

export function ShareLogRow(): ReactElement {
  const { run, problem } = useAttempt();
  return (
    <>
      <ListRow
        title={words.share}
        subtitle={words.hint}
        leading={<Avatar icon={FileText} />}
        last
        onPress={() => run(shareLog)}
        testID="share-log"
      />
      {problem !== null && <ErrorNote message={problem} />}
    </>
  );
}
