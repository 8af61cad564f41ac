import type { Occupation } from "../../domain/content-schemas";
import { TYPE_CODES } from "../../domain/vocabulary";
import type { TypeCode } from "../../domain/vocabulary";
import { getHue } from "../../ui/theme";
import type { Hue } from "../../ui/theme";

export function getStageTint(stageNumber: number): Hue {
  return getHue(stageNumber - 1);
}

export function getTypeTint(type: TypeCode): Hue {
  return getHue(TYPE_CODES.indexOf(type));
}

export function getOccupationTint({ types: [firstType = "R"] }: Occupation): Hue {
  return getTypeTint(firstType);
}
