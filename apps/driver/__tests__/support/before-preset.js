// Expo would replace `fetch` with a native one that does nothing here, and the tests' dispatcher needs it.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// A test ends by killing the app's process, which also unmounts it.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
