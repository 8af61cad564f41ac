import { useEffect } from "react";
import { View } from "react-native";
import type { BannerProps } from "../src/services/services";
import { AppText } from "../src/ui/AppText";
import { radii, useColors } from "../src/ui/theme";

export function SampleBanner({ onLoad }: BannerProps) {
  const { container, text } = useColors().tints.neutral;
  useEffect(onLoad, [onLoad]);
  return (
    <View
      style={{
        minHeight: 50,
        justifyContent: "center",
        borderRadius: radii.chip,
        backgroundColor: container,
      }}
    >
      <AppText variant="caption" color={text} centered>
        مساحة إعلانية تجريبية
      </AppText>
    </View>
  );
}

export function FailingBanner({ onError }: BannerProps) {
  useEffect(onError, [onError]);
  return null;
}
