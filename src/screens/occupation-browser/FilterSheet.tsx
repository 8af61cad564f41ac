import type { OccupationFilters } from "../../domain/filters";
import { Button } from "../../ui/Button";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { Row } from "../../ui/Flex";
import { Sheet } from "../../ui/Sheet";
import { FILTER_GROUPS } from "./filter-groups";

const text = {
  title: "تصفية المهن",
  clear: "مسح",
  show: (count: number) => `عرض النتائج (${count})`,
};

interface Props {
  filters: OccupationFilters;
  resultCount: number;
  onChange: (filters: OccupationFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, resultCount, onChange, onClose }: Props) {
  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <Row gap={8} align="stretch">
          <Button variant="secondary" title={text.clear} onPress={() => onChange({})} />
          <Button title={text.show(resultCount)} onPress={onClose} style={{ flex: 1 }} />
        </Row>
      }
    >
      {FILTER_GROUPS.map(({ key, label, options }) => (
        <ChoiceGroup
          key={key}
          layout="chips"
          label={label}
          options={options}
          value={filters[key]}
          onChange={(id) => onChange({ ...filters, [key]: id })}
        />
      ))}
    </Sheet>
  );
}
