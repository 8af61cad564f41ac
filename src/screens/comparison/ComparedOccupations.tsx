import type { Occupation } from "../../domain/content-schemas";
import { useActions } from "../../state/hooks";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { TileLine } from "../../ui/IconLine";
import { TapGuard } from "../../ui/TapGuard";
import { getOccupationTint } from "../shared/tints";

const text = { remove: (name: string): string => `إزالة من المقارنة: ${name}` };

export function ComparedOccupations({ occupations }: { occupations: Occupation[] }) {
  const { toggleCompared } = useActions();
  return (
    <TapGuard contentKey={occupations.length}>
      <Card style={{ gap: 4, paddingVertical: 12, paddingEnd: 4 }}>
        {occupations.map((occupation) => (
          <Row key={occupation.id} gap={0}>
            <Column fill>
              <TileLine
                icon={occupation.icon}
                tint={getOccupationTint(occupation)}
                title={occupation.name}
              />
            </Column>
            <IconButton
              borderless
              icon="x"
              label={text.remove(occupation.name)}
              onPress={() => toggleCompared(occupation.id)}
            />
          </Row>
        ))}
      </Card>
    </TapGuard>
  );
}
