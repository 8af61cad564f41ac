import { getTopTypes } from "../../domain/scale";
import { findTies, getProfileShape } from "../../domain/scale-interpretation";
import type { Tie } from "../../domain/scale-interpretation";
import type { Scores } from "../../domain/vocabulary";
import { Notice } from "../../ui/Notice";
import { formatTypeNames } from "../shared/labels";

const text = {
  tie: ({ types }: Tie): string => `تعادلت درجاتي في ${formatTypeNames(types)}.`,
  excluded: ({ excludedTypes }: Tie): string =>
    `يتسع الرمز لثلاثة أنماط فقط، فلم يظهر فيه: ${formatTypeNames(excludedTypes)}.`,
  fixedOrder: "الترتيب في الرمز عند التعادل لا يعني أن نمطًا أقوى من غيره.",
  zeroScores: "الحرف الرمادي يكمل الرمز فقط، فلم أحب أيًا من أنشطة نمطه.",
  arbitraryCode: "حين تتقارب الدرجات هكذا، لا يكفي الرمز لوصف ميولي.",
};

function getNotes(scores: Scores): string[] {
  if (getProfileShape(scores) !== "clear") return [text.arbitraryCode];
  const notes = findTies(scores).map(
    (tie) =>
      `${text.tie(tie)} ${tie.excludedTypes.length > 0 ? text.excluded(tie) : text.fixedOrder}`,
  );
  return getTopTypes(scores).some((type) => scores[type] === 0)
    ? [...notes, text.zeroScores]
    : notes;
}

export function ResultNotes({ scores }: { scores: Scores }) {
  return getNotes(scores).map((note) => (
    <Notice key={note} icon="info" tint="neutral" message={note} />
  ));
}
