import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Flex";
import { useColors } from "../../ui/theme";

const text = { message: "هذه مسودتي التي لم أحفظها بعد.", discard: "حذف المسودة" };

export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const color = useColors().tints.primary.text;
  return (
    <Card tint="primary" style={{ paddingVertical: 4, paddingEnd: 4 }}>
      <Row gap={0}>
        <AppText variant="caption" color={color} fill>
          {text.message}
        </AppText>
        <Button variant="text" title={text.discard} onPress={onDiscard} />
      </Row>
    </Card>
  );
}
