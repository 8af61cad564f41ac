import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { Fragment } from "react";
import type { ComponentType, ReactNode } from "react";
import { ServicesContext } from "./services/services";
import type { Services } from "./services/services";
import { ThemeProvider } from "./ui/ThemeProvider";

const routes = require.context("./app");

export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ThemeProvider>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </ThemeProvider>
    </ServicesContext>
  ));
}
