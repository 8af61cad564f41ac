import { printAsync } from "expo-print";

const POINTS_PER_MM = 72 / 25.4;
const MARGIN_POINTS = Math.round(14 * POINTS_PER_MM);

// Only iOS reads these options. Android takes the paper size from its print dialog and the margins
// from the document's @page rule, so MARGIN_POINTS must equal that rule's margin.
const A4_PAGE = {
  width: Math.round(210 * POINTS_PER_MM),
  height: Math.round(297 * POINTS_PER_MM),
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
};

/** iOS rejects when the user closes the print dialog. Android resolves once the dialog opens. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

/** Rejects while an earlier call is pending, because expo-print allows one request at a time. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_PAGE });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
