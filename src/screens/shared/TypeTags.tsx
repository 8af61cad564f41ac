import { getInclinationType } from "../../content/scale";
import type { TypeCode } from "../../domain/vocabulary";
import { Row } from "../../ui/Flex";
import { Tag } from "../../ui/Tag";
import { getTypeTint } from "./tints";

export function TypeTags({ types }: { types: readonly TypeCode[] }) {
  return (
    <Row gap={4} wrap>
      {types.map((type) => (
        <Tag key={type} label={getInclinationType(type).name} tint={getTypeTint(type)} />
      ))}
    </Row>
  );
}
