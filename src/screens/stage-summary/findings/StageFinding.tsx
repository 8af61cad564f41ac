import { useAppState } from "../../../state/hooks";
import { getStageHeadline } from "../../shared/headlines";
import { AbilitiesFinding } from "./AbilitiesFinding";
import { FactorsFinding } from "./FactorsFinding";
import { GoalsFinding } from "./GoalsFinding";
import { NeedsFinding } from "./NeedsFinding";
import { PathFinding } from "./PathFinding";
import { PlanFinding } from "./PlanFinding";
import { ScaleFinding } from "./ScaleFinding";
import { SkillsFinding } from "./SkillsFinding";
import { TraitsFinding } from "./TraitsFinding";
import { WorkFinding } from "./WorkFinding";

/** In stage order. */
const FINDINGS = [
  TraitsFinding,
  NeedsFinding,
  AbilitiesFinding,
  ScaleFinding,
  WorkFinding,
  SkillsFinding,
  FactorsFinding,
  GoalsFinding,
  PlanFinding,
  PathFinding,
];

export function StageFinding({ stageNumber }: { stageNumber: number }) {
  const records = useAppState((state) => state.records);
  const Finding = FINDINGS[stageNumber - 1];
  return Finding && <Finding headline={getStageHeadline(stageNumber, records)} records={records} />;
}
