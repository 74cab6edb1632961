/**
 * Black on white, with rules in place of fills, which printers drop by default. The margins are
 * the body's padding because iOS ignores those of `@page`.
 */
export const CHART_PAGE_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; -webkit-text-size-adjust: none; }
body {
  padding: 14mm 16mm 0;
  color: #000;
  font: 10.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
header { padding: 4mm 5mm; border: 0.7mm solid; border-radius: 4mm; }
header p { display: flex; justify-content: space-between; font-weight: 600; }
h1 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  margin: 1.5mm 0 3mm;
  overflow: hidden;
  overflow-wrap: anywhere;
  font-size: 18pt;
}
h2 { margin-bottom: 1mm; font-size: 13pt; }
dl { display: flex; justify-content: space-between; gap: 5mm; padding-top: 3mm; border-top: 0.2mm solid; }
dt, small { font-size: 8.5pt; font-weight: 400; }
dd { font-weight: 700; }
table { width: 100%; margin: 5mm 0 3mm; border-collapse: collapse; }
th, td { padding: 3mm 1.5mm; text-align: right; white-space: nowrap; }
th:first-child { text-align: left; }
thead th { border-bottom: 0.5mm solid; vertical-align: top; }
thead small { display: block; }
tbody tr { border-bottom: 0.2mm solid #888; }
tbody tr.base { border: 0.7mm solid #000; font-weight: 700; }
time { display: inline-block; min-width: 5.3em; }
footer { margin-top: 7mm; }
.blanks { display: flex; gap: 6mm; margin-top: 14mm; }
.blanks small { flex: 1; padding-top: 1mm; border-top: 0.3mm solid; }
`;
