import { MessageScreen } from "../../layout/MessageScreen";
import { goToStageMap } from "../../layout/navigation";

const text = {
  title: "هذه الصفحة غير موجودة",
  message: "ربما تغيّر الرابط، أو حُذف ما كان يشير إليه.",
  action: "إلى المراحل",
};

export function NotFoundScreen() {
  return (
    <MessageScreen
      illustration="notFound"
      title={text.title}
      message={text.message}
      actionTitle={text.action}
      onAction={goToStageMap}
    />
  );
}
