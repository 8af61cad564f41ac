import { router, useLocalSearchParams } from "expo-router";
import { findOccupation } from "../../content/occupations";
import { useRecords } from "../../state/hooks";
import { findResult } from "../../state/selectors";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { ScaleRequiredScreen } from "../shared/ScaleRequiredScreen";
import { PathEditor } from "./PathEditor";

export function PathScreen() {
  const { occupationId } = useLocalSearchParams<{ occupationId?: string }>();
  const result = useRecords(findResult);
  const preselected = findOccupation(occupationId);
  if (!result) return <ScaleRequiredScreen onOpenScale={() => router.push("/scale")} />;
  if (occupationId !== undefined && !preselected) return <NotFoundScreen />;
  return <PathEditor scores={result.scores} preselected={preselected} />;
}
