import { Platform } from "react-native";

// Each entry imports modules that load only on its own platform.
if (Platform.OS === "web") require("./browser/entry");
else require("./phone-entry");
