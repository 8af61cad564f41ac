import { screen } from "@testing-library/react-native";

type Name = string | RegExp;

export const SAVE_FAILED_MESSAGE = "تعذّر الحفظ، أحاول مرة أخرى";
export const TOO_LONG_MESSAGE = "النص أطول من الحد المسموح. أختصره قليلًا.";

export const getButton = (name: Name) => screen.getByRole("button", { name });
export const getRadio = (name: Name) => screen.getByRole("radio", { name });
export const getCheckbox = (name: Name) => screen.getByRole("checkbox", { name });
export const getHeading = (name: Name) => screen.getByRole("heading", { name });

/** The accessible name of a stage's row on Stage Map: its title, status and percent. */
export function getStageLabel(stageNumber: number): string {
  return getButton(new RegExp(`^${stageNumber}\\. `)).props.accessibilityLabel;
}

/** The names of the rendered occupation rows in order, read from their favourite toggles. */
export function listOccupationNames(): string[] {
  return screen
    .queryAllByLabelText(/^المفضلة: /)
    .map(({ props }) => props.accessibilityLabel.replace("المفضلة: ", ""));
}
