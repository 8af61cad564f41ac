import { Platform } from "react-native";

// Each entry imports modules that load only on its own platform.
if (Platform.OS === "web") {
  // expo-router reads the URL when it is imported, so the preview's parameters are removed first.
  require("./browser/params");
  require("./browser/entry");
} else {
  require("./phone-entry");
}
