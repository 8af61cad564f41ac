import type { Html } from "./html";

// The print WebView has none of the app's fonts. Borders carry the design, because printers can
// drop backgrounds and the report must read in black and white.
export const REPORT_STYLE: Html = {
  markup: `<style>
@page { size: A4; margin: 14mm; }
*, ::before { box-sizing: border-box; }
body { margin: 0; color: #131b1e; font: 10pt/1.65 "Noto Sans Arabic", "Geeza Pro", system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, ul, ol { margin: 0; }
ul, ol { padding-inline-start: 5mm; }
li, tr, .block { break-inside: avoid; }
h2, h3 { break-after: avoid; }
h1 { font-size: 22pt; line-height: 1.4; }
h2 { margin-bottom: 2mm; padding-bottom: 1mm; border-bottom: 0.3mm solid #7f8e94; color: #075e5a; font-size: 13pt; }
h3 { font-size: 10.5pt; }
header { display: flex; align-items: center; gap: 4mm; padding-bottom: 4mm; border-bottom: 1mm solid #08706b; }
header div { flex: 1; }
section { margin-top: 5mm; }
.new-page { break-before: page; margin-top: 0; }
.muted { color: #4a575c; font-size: 9pt; }
.compact { font-size: 9pt; line-height: 1.55; }
.lead { font-size: 15pt; font-weight: 700; }
.box { padding: 3mm 4mm; border: 0.3mm solid #7f8e94; border-radius: 3mm; }
.box + .box, .block + .block { margin-top: 2.5mm; }
.columns { display: flex; gap: 6mm; }
.columns > * { flex: 1; min-width: 0; }
.code { display: inline-block; margin: 1mm 0; padding: 0 3mm; border: 0.5mm solid #131b1e; border-radius: 2mm; font-size: 16pt; font-weight: 700; letter-spacing: 1mm; }
table { width: 100%; border-collapse: collapse; }
th { text-align: start; white-space: nowrap; }
th, td { padding: 0.6mm 0; padding-inline-end: 3mm; vertical-align: top; }
.lined tr + tr { border-top: 0.2mm solid #c5ced1; }
.chart td, .chart th { vertical-align: middle; white-space: nowrap; }
.chart .bar { width: 100%; }
.track { border: 0.2mm solid #7f8e94; border-radius: 1mm; }
.fill { border-top: 3mm solid #08706b; }
.checks { display: flex; flex-wrap: wrap; column-gap: 4mm; }
.check::before { content: ""; display: inline-block; width: 2.8mm; height: 2.8mm; margin-inline-end: 1.5mm; border: 0.3mm solid #131b1e; border-radius: 0.5mm; }
.check.checked::before { border-width: 1.5mm; }
.note-line { height: 8mm; border-bottom: 0.2mm solid #c5ced1; }
footer { margin-top: 4mm; }
</style>`,
};
