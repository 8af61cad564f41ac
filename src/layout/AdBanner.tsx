import { Component, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../services/services";
import type { AdSlot } from "../services/services";
import { AD_REQUEST } from "../state/actions/ads";
import { AppText } from "../ui/AppText";
import { contentColumn, useColors } from "../ui/theme";

const text = { label: "إعلان" };

export function AdBanner({ slot }: { slot: AdSlot }) {
  return (
    <AdErrorBoundary>
      <BannerSlot slot={slot} />
    </AdErrorBoundary>
  );
}

function BannerSlot({ slot }: { slot: AdSlot }) {
  const { ads } = useServices();
  const { border } = useColors();
  const [Banner] = useState(() => ads.showBanner(slot, AD_REQUEST));
  const [isLoaded, setIsLoaded] = useState(false);
  if (!Banner) return null;
  return (
    <View
      aria-hidden={!isLoaded}
      style={isLoaded ? [styles.loaded, { borderColor: border }] : styles.collapsed}
    >
      <View style={contentColumn}>
        {isLoaded && (
          <AppText variant="caption" secondary>
            {text.label}
          </AppText>
        )}
        <Banner onLoad={() => setIsLoaded(true)} onError={() => setIsLoaded(false)} />
      </View>
    </View>
  );
}

/** Collapses the slot when the ad adapter throws. */
class AdErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

const styles = StyleSheet.create({
  loaded: { borderTopWidth: 1, paddingBottom: 8 },
  collapsed: { height: 0, overflow: "hidden" },
});
