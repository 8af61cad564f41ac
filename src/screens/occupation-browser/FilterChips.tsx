import { router } from "expo-router";
import { useActions } from "../../state/hooks";
import { Chip } from "../../ui/Chip";
import { Row } from "../../ui/Flex";
import { SCALE_REQUIRED_TITLE } from "../shared/labels";
import type { BrowserState } from "./browser-state";

const text = {
  matches: "تناسب ميولي",
  favourites: "المفضلة",
  openScale: "إلى المقياس",
};

interface Props {
  state: BrowserState;
  hasResult: boolean;
  onChange: (changes: Partial<BrowserState>) => void;
}

export function FilterChips({
  state: { onlyMatches, onlyFavourites },
  hasResult,
  onChange,
}: Props) {
  const { showToast } = useActions();

  function toggleMatches(): void {
    if (hasResult) onChange({ onlyMatches: !onlyMatches });
    else
      showToast({
        message: SCALE_REQUIRED_TITLE,
        icon: "compass",
        action: { title: text.openScale, onPress: () => router.push("/scale") },
      });
  }

  return (
    <Row gap={6} wrap>
      <Chip
        role="checkbox"
        icon="compass"
        label={text.matches}
        checked={onlyMatches}
        onPress={toggleMatches}
      />
      <Chip
        role="checkbox"
        icon="star"
        label={text.favourites}
        checked={onlyFavourites}
        onPress={() => onChange({ onlyFavourites: !onlyFavourites })}
      />
    </Row>
  );
}
