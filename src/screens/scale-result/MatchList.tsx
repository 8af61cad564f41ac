import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { occupations } from "../../content/occupations";
import { findOccupations } from "../../domain/filters";
import { getProfileShape } from "../../domain/scale-interpretation";
import type { Level, Scores } from "../../domain/vocabulary";
import { Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Flex";
import { OccupationRow } from "../shared/OccupationRow";
import { TrainingLengthChoice } from "../shared/TrainingLengthChoice";

const text = {
  title: "مهن قريبة من ميولي",
  unclearTitle: "مهن أبدأ بها الاستكشاف",
  showAll: "عرض بقية المهن",
};

const MATCH_COUNT = 10;

export function MatchList({ scores }: { scores: Scores }) {
  const [maxLevel, setMaxLevel] = useState<Level>();
  // The chips repaint at once, and the rows follow.
  const listedMaxLevel = useDeferredValue(maxLevel);
  const matches = findOccupations(occupations, { scores, maxLevel: listedMaxLevel });
  return (
    <Column style={{ paddingTop: 8 }}>
      <Heading>{getProfileShape(scores) === "clear" ? text.title : text.unclearTitle}</Heading>
      <TrainingLengthChoice maxLevel={maxLevel} onChange={setMaxLevel} />
      <Column gap={8}>
        {matches.slice(0, MATCH_COUNT).map((occupation) => (
          <OccupationRow key={occupation.id} occupation={occupation} />
        ))}
      </Column>
      <Button
        variant="secondary"
        title={text.showAll}
        onPress={() =>
          router.push({ pathname: "/occupations", params: { preset: "matches", maxLevel } })
        }
      />
    </Column>
  );
}
