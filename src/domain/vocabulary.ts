/** Holland's six inclination types, in the order that breaks score ties. */
export const TYPE_CODES = ["R", "I", "A", "S", "E", "C"] as const;
export type TypeCode = (typeof TYPE_CODES)[number];
export type Scores = Record<TypeCode, number>;

/** Professional levels, in ascending order of training. */
export const LEVELS = ["unskilled", "skilled", "professional", "technical", "specialist"] as const;
export type Level = (typeof LEVELS)[number];

export const GRADES = [8, 9, 10] as const;
export type Grade = (typeof GRADES)[number];

export const TERMS = ["short", "medium", "long"] as const;
export type Term = (typeof TERMS)[number];
