import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_600SemiBold } from "@expo-google-fonts/readex-pro/600SemiBold";
import { ReadexPro_700Bold } from "@expo-google-fonts/readex-pro/700Bold";
import { loadAsync } from "expo-font";
import { v4 } from "uuid";
import { registerApp } from "../../src/register-app";
import type { Services } from "../../src/services/services";
import { fonts } from "../../src/ui/theme";
import { AD_MODES, createFakeAds } from "../ads-fake";
import { seedStorage } from "../seed/seed";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { showReport, showSharedText } from "./dialogs";
import { previewParams } from "./params";
import { PreviewFrame, setUpDocument } from "./PreviewFrame";
import { applyStorageFault, browserStorage } from "./storage";

const {
  seed: seedName,
  ads: adMode,
  storage: storageFault,
  scores: scoreList,
  textSize,
} = previewParams;

const services: Services = {
  storage: browserStorage,
  ads: createFakeAds(AD_MODES.find((mode) => mode === adMode) ?? "fill"),
  shareText: showSharedText,
  printHtml: showReport,
  DatePicker: BrowserDatePicker,
  createId: () => v4(),
  getNow: () => new Date(),
};

if (seedName) {
  seedStorage(services, seedName, {
    scores: scoreList?.split(",").map(Number),
    textSize: textSize === "large" ? "large" : "normal",
  });
}

setUpDocument();
void loadAsync({
  [fonts.regular]: ReadexPro_400Regular,
  [fonts.semibold]: ReadexPro_600SemiBold,
  [fonts.bold]: ReadexPro_700Bold,
});
registerApp(
  { ...services, storage: applyStorageFault(browserStorage, storageFault) },
  PreviewFrame,
);
