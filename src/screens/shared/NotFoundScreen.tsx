import { router } from "expo-router";
import { MessageScreen } from "../../layout/MessageScreen";
import { closeScreen, goToStageMap } from "../../layout/navigation";
import { useRecords } from "../../state/hooks";

const text = {
  title: "هذه الصفحة غير موجودة",
  message: "ربما تغيّر الرابط، أو حُذف ما كان يشير إليه.",
  action: "إلى المراحل",
};

const goToWelcome = (): void => router.replace("/welcome");

export function NotFoundScreen() {
  // Without a profile, Welcome is the only other route.
  const hasProfile = useRecords(({ profile }) => profile !== null);
  return (
    <MessageScreen
      illustration="notFound"
      title={text.title}
      message={text.message}
      actionTitle={text.action}
      onAction={hasProfile ? goToStageMap : goToWelcome}
      onBack={hasProfile ? closeScreen : goToWelcome}
    />
  );
}
