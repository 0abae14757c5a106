import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const CAP_MB = 50;

/** Android caps AsyncStorage at 6 MB, which days of queue plus chat history could fill. */
export const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(CAP_MB),
    );
    return gradle;
  });
