import { startTransition, useOptimistic } from "react";
import type { OccupationFilters } from "../../domain/filters";
import { Button } from "../../ui/Button";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { Row } from "../../ui/Flex";
import { memoizeRow } from "../../ui/memoize-row";
import { Sheet } from "../../ui/Sheet";
import type { FilterGroup } from "./filter-groups";
import { FILTER_GROUPS } from "./filter-groups";

const text = {
  title: "تصفية المهن",
  clear: "مسح",
  show: (count: number): string => `عرض النتائج (${count})`,
};

interface Props {
  filters: OccupationFilters;
  resultCount: number;
  onChange: (changes: OccupationFilters) => void;
  onClear: () => void;
  onClose: () => void;
}

interface ChoicesProps {
  group: FilterGroup;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

const FilterChoices = memoizeRow(function FilterChoices({ group, value, onChange }: ChoicesProps) {
  // The chips repaint at once, and the rest of the screen follows.
  const [shownValue, setShownValue] = useOptimistic(value);

  function selectOption(id: string | undefined): void {
    startTransition(() => {
      setShownValue(id);
      onChange(id);
    });
  }

  return (
    <ChoiceGroup
      layout="chips"
      label={group.label}
      options={group.options}
      value={shownValue}
      onChange={selectOption}
    />
  );
}, "onChange");

export function FilterSheet({ filters, resultCount, onChange, onClear, onClose }: Props) {
  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <Row gap={8} align="stretch">
          <Button variant="secondary" title={text.clear} onPress={onClear} />
          <Button title={text.show(resultCount)} onPress={onClose} style={{ flex: 1 }} />
        </Row>
      }
    >
      {FILTER_GROUPS.map((group) => (
        <FilterChoices
          key={group.key}
          group={group}
          value={filters[group.key]}
          onChange={(id) => onChange({ [group.key]: id })}
        />
      ))}
    </Sheet>
  );
}
