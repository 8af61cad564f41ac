import { formatFraction } from "../i18n/format";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { IconTile } from "./Icon";
import { ProgressBar } from "./ProgressBar";
import type { TintName } from "./theme";

export interface Bar {
  label: string;
  value: number;
  tint?: TintName;
  icon?: IconName;
  emphasized?: boolean;
}

export function BarChart({ bars, max }: { bars: Bar[]; max: number }) {
  return (
    <Column gap={10}>
      {bars.map(({ label, value, tint, icon, emphasized }) => (
        <Row
          key={label}
          gap={10}
          accessible
          role="img"
          aria-label={`${label}: ${formatFraction(value, max)}`}
        >
          {icon && <IconTile name={icon} tint={tint} size={32} />}
          <AppText variant={emphasized ? "label" : "body"} style={{ flex: icon ? 4 : 6 }}>
            {label}
          </AppText>
          <Column style={{ flex: 5 }}>
            <ProgressBar value={value} max={max} tint={tint} height={12} />
          </Column>
          <AppText variant="label" centered style={{ minWidth: 30 }}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
