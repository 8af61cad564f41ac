import { useState } from "react";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { Divider } from "../../ui/Card";
import { Deferred } from "../../ui/Deferred";
import { SwitchRow } from "../../ui/SwitchRow";
import { ExportButtons } from "./ExportButtons";
import {
  FavouritesSection,
  GoalsSection,
  PathSection,
  PlansSection,
  ResultSection,
  StagesSection,
} from "./PortfolioSections";
import { ProfileCard } from "./ProfileCard";

const text = {
  title: "ملفي",
  reflections: "إرفاق إجاباتي الشخصية",
  reflectionsHint: "يضيف ما كتبته عن نفسي وعائلتي إلى المشاركة والتقرير.",
};

export function PortfolioScreen() {
  // Not stored: each visit starts with the reflections left out.
  const [includeReflections, setIncludeReflections] = useState(false);
  return (
    <Screen
      header={<Header title={text.title} />}
      footer={<ExportButtons includeReflections={includeReflections} />}
    >
      <ProfileCard>
        <Divider />
        <SwitchRow
          label={text.reflections}
          hint={text.reflectionsHint}
          value={includeReflections}
          onChange={setIncludeReflections}
        />
      </ProfileCard>
      <PathSection />
      <Deferred>
        <ResultSection />
        <GoalsSection />
        <PlansSection />
        <FavouritesSection />
        <StagesSection />
      </Deferred>
    </Screen>
  );
}
