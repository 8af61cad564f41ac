import { LocaleProvider, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../services/services";
import { createApp } from "../state/create-app";
import { AppContext, useRecords } from "../state/hooks";
import { useMotionDuration } from "../ui/motion";
import { useColors } from "../ui/theme";
import { typographies, TypographyContext } from "../ui/typography";
import { FocusedStoreProvider } from "./FocusedStoreProvider";
import { StorageGate } from "./StorageGate";
import { ToastTimer } from "./ToastTimer";

/** Every route but Welcome. Reset removes them from the history along with the profile. */
const PROFILE_ROUTES = [
  "index",
  "stages/[stageNumber]/index",
  "stages/[stageNumber]/summary",
  "activities/[activityId]",
  "scale/index",
  "scale/result",
  "scale/history",
  "occupations/index",
  "occupations/compare",
  "occupations/[occupationId]",
  "goals/[goalId]",
  "plans/[planId]",
  "path",
  "portfolio",
  "settings",
  "about",
];

export function RootLayout() {
  const services = useServices();
  const [app] = useState(() => createApp(services));
  const { background } = useColors();
  return (
    <AppContext value={app}>
      <LocaleProvider direction="rtl">
        <View style={{ flex: 1, direction: "rtl", backgroundColor: background }}>
          <StatusBar style="auto" />
          <StorageGate>
            <Navigator />
            <ToastTimer />
          </StorageGate>
        </View>
      </LocaleProvider>
    </AppContext>
  );
}

function Navigator() {
  const hasProfile = useRecords(({ profile }) => profile !== null);
  const textSize = useRecords(({ profile }) => profile?.textSize ?? "normal");
  const { background } = useColors();
  const animationDuration = useMotionDuration();
  return (
    <TypographyContext value={typographies[textSize]}>
      <Stack
        screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
        screenOptions={{
          headerShown: false,
          animation: animationDuration > 0 ? "fade" : "none",
          animationDuration,
          contentStyle: { backgroundColor: background },
        }}
      >
        <Stack.Protected guard={hasProfile}>
          {PROFILE_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </TypographyContext>
  );
}
