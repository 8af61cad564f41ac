import type { Records } from "../../../domain/records";

export interface FindingProps {
  headline: string;
  records: Records;
}
