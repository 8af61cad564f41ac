import { MessageScreen } from "../../layout/MessageScreen";
import { SCALE_REQUIRED_TITLE } from "./labels";

const text = {
  message: "بعد مقياس الميول أعرف أنماطي، وأرى مدى قرب كل مهنة منها.",
  action: "إلى مقياس الميول",
};

export function ScaleRequiredScreen({ onOpenScale }: { onOpenScale: () => void }) {
  return (
    <MessageScreen
      illustration="scale"
      title={SCALE_REQUIRED_TITLE}
      message={text.message}
      actionTitle={text.action}
      onAction={onOpenScale}
    />
  );
}
