/** The activities whose answers feed summaries, explanations and the report. */
export const ACTIVITY_IDS = {
  traits: "stage-1-traits",
  needs: "stage-2-needs",
  enjoyed: "stage-3-enjoyed",
  abilities: "stage-3-abilities",
  nature: "stage-5-nature",
  environment: "stage-5-environment",
  level: "stage-5-level",
  track: "stage-5-track",
  taskSkills: "stage-6-task-skills",
  peopleSkills: "stage-6-people-skills",
  values: "stage-7-values",
  factors: "stage-7-factors",
  fallback: "stage-7-fallback",
  obstacle: "stage-9-obstacle",
  interviewQuestions: "stage-9-questions",
} as const;

export const SCALE_STAGE_NUMBER = 4;
