import { useState } from "react";
import { getSector, sectors } from "../../content/taxonomy";
import type { Occupation } from "../../domain/content-schemas";
import { Column } from "../../ui/Flex";
import { OptionRow } from "../../ui/OptionRow";
import { PickerField } from "../../ui/PickerField";
import { Sheet } from "../../ui/Sheet";
import { FACT_LABELS } from "../shared/labels";
import { OccupationPicker } from "../shared/OccupationPicker";

const text = { anySector: "كل القطاعات", occupation: "المهنة", pickOccupation: "أختار مهنة" };

const SECTOR_OPTIONS = [
  { id: undefined, label: text.anySector, icon: "layout-grid" } as const,
  ...sectors,
];

interface Props {
  occupation: Occupation | undefined;
  onChange: (occupation: Occupation | undefined) => void;
}

/** A sector that the student picks narrows the occupations. Once an occupation is chosen, its own sector is shown. */
export function PathFields({ occupation, onChange }: Props) {
  const [sectorFilter, setSectorFilter] = useState<string>();
  const [openSheet, setOpenSheet] = useState<"sector" | "occupation">();
  const sectorId = occupation?.sector ?? sectorFilter;
  const sector = sectorId === undefined ? undefined : getSector(sectorId);
  const closeSheet = (): void => setOpenSheet(undefined);

  function pickSector(nextSectorId: string | undefined): void {
    setSectorFilter(nextSectorId);
    if (occupation && occupation.sector !== nextSectorId) onChange(undefined);
    closeSheet();
  }

  function pickOccupation(nextOccupation: Occupation): void {
    onChange(nextOccupation);
    closeSheet();
  }

  return (
    <>
      <PickerField
        label={FACT_LABELS.sector}
        icon={sector?.icon ?? "layout-grid"}
        value={sector?.label}
        placeholder={text.anySector}
        onPress={() => setOpenSheet("sector")}
      />
      <PickerField
        label={text.occupation}
        icon={occupation?.icon ?? "briefcase"}
        value={occupation?.name}
        placeholder={text.pickOccupation}
        onPress={() => setOpenSheet("occupation")}
      />
      {openSheet === "sector" && (
        <Sheet title={FACT_LABELS.sector} onClose={closeSheet}>
          <Column gap={8} role="radiogroup" aria-label={FACT_LABELS.sector}>
            {SECTOR_OPTIONS.map(({ id, label, icon }) => (
              <OptionRow
                key={label}
                role="radio"
                label={label}
                icon={icon}
                checked={id === sectorId}
                onPress={() => pickSector(id)}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {openSheet === "occupation" && (
        <Sheet
          hasList
          title={sectorFilter ? getSector(sectorFilter).label : text.pickOccupation}
          onClose={closeSheet}
        >
          <OccupationPicker sector={sectorFilter} onPick={pickOccupation} />
        </Sheet>
      )}
    </>
  );
}
