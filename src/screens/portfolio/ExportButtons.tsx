import { useState } from "react";
import { useServices } from "../../services/services";
import { useActions, useApp } from "../../state/hooks";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Flex";
import { TapGuard } from "../../ui/TapGuard";
import { collectPortfolio } from "./export/portfolio-data";
import type { PortfolioData } from "./export/portfolio-data";
import { renderReport } from "./export/report";
import { formatShareText } from "./export/share-text";

const text = {
  share: "مشاركة",
  print: "تقرير للطباعة",
  shareFailed: "تعذّرت المشاركة، أحاول مرة أخرى",
  printFailed: "تعذّر إعداد التقرير، أحاول مرة أخرى",
};

export function ExportButtons({ includeReflections }: { includeReflections: boolean }) {
  const { shareText, printHtml, getNow } = useServices();
  const { store } = useApp();
  const { showToast } = useActions();
  const [exportCount, setExportCount] = useState(0);

  // Nothing waits for the result: Android always reports success, and iOS may never settle.
  function exportPortfolio(
    sendPortfolio: (data: PortfolioData) => Promise<void>,
    failureMessage: string,
  ): void {
    setExportCount(exportCount + 1);
    const data = collectPortfolio(store.getState().records, { includeReflections, now: getNow() });
    sendPortfolio(data).catch(() =>
      showToast({ message: failureMessage, icon: "circle-exclamation-point" }),
    );
  }

  return (
    <TapGuard contentKey={exportCount}>
      <Row gap={8} align="stretch">
        <Button
          icon="share-2"
          title={text.share}
          onPress={() =>
            exportPortfolio((data) => shareText(formatShareText(data)), text.shareFailed)
          }
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="secondary"
          icon="printer"
          title={text.print}
          onPress={() => exportPortfolio((data) => printHtml(renderReport(data)), text.printFailed)}
          style={{ flexGrow: 1, flexShrink: 1 }}
        />
      </Row>
    </TapGuard>
  );
}
