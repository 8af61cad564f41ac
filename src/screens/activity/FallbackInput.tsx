import { getOccupation } from "../../content/occupations";
import { getEducationRoute, sortByTrainingLength } from "../../content/routes";
import { toIds } from "../../domain/answers";
import type { Occupation } from "../../domain/content-schemas";
import { useInitialRecords } from "../../state/hooks";
import { getFallbackAnchors } from "../../state/selectors";
import { AppText } from "../../ui/AppText";
import { Column } from "../../ui/Flex";
import { OptionRow } from "../../ui/OptionRow";
import type { InputProps } from "./input-props";

const text = {
  alternatives: ({ name }: Occupation): string => `بدائل عن ${name}`,
  noFavourites: "المفضلة فارغة، فهذه بدائل عن أقرب المهن إلى ميولي.",
  earlierChoice: "اختياري السابق",
};

export function FallbackInput({ question, value, onChange }: InputProps<"fallbackChoice">) {
  const anchors = useInitialRecords(getFallbackAnchors);
  const hasFavourites = useInitialRecords(({ favourites }) => favourites.length > 0);
  const groups = anchors.map((anchor, index) => ({
    title: text.alternatives(anchor),
    ids: anchor.alternativeIds.filter(
      (id) => !anchors.slice(0, index).some(({ alternativeIds }) => alternativeIds.includes(id)),
    ),
  }));
  // The favourites can have changed since the student answered.
  const unlistedIds = toIds(value).filter((id) => !groups.some(({ ids }) => ids.includes(id)));

  return (
    <Column role="radiogroup" aria-label={question.prompt}>
      {!hasFavourites && (
        <AppText variant="caption" secondary>
          {text.noFavourites}
        </AppText>
      )}
      {[...groups, { title: text.earlierChoice, ids: unlistedIds }]
        .filter(({ ids }) => ids.length > 0)
        .map(({ title, ids }) => (
          <Column key={title} gap={8}>
            <AppText variant="label">{title}</AppText>
            {sortByTrainingLength(ids.map(getOccupation)).map((occupation) => (
              <OptionRow
                key={occupation.id}
                role="radio"
                icon={occupation.icon}
                label={occupation.name}
                hint={getEducationRoute(occupation).duration}
                checked={occupation.id === value}
                onPress={() => onChange(occupation.id)}
              />
            ))}
          </Column>
        ))}
    </Column>
  );
}
