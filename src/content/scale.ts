import { createLookup } from "../domain/collections";
import type { InclinationType, ScaleItem } from "../domain/content-schemas";
import scaleJson from "./scale.json";
import typesJson from "./types.json";

export const scaleItems = scaleJson as readonly ScaleItem[];
export const inclinationTypes = typesJson as readonly InclinationType[];
export const getInclinationType = createLookup(inclinationTypes, "code", "type");
