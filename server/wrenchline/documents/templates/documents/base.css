:root {
  --brand: #1d4ed8;
  --text: #0f172a;
  --text-secondary: #526077;
  --border: #cbd5e1;
  --inset: #f1f5f9;
  --danger: #b91c1c;
}

/* The left margin leaves room for punch holes. */
@page {
  size: A4;
  margin: 18mm 14mm 18mm 20mm;

  @top-left {
    content: element(page-header);
    width: 100%;
  }

  @bottom-left {
    content: element(page-footer);
    width: 85%;
  }

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    width: 15%;
    font-size: 7.5pt;
  }
}

@page :first {
  margin-top: 14mm;

  @top-left {
    content: none;
  }
}

/* Fontconfig supplies another installed font for each script that these lack. */
html {
  color: var(--text);
  font: 9pt/1.35 'Noto Sans', 'DejaVu Sans', sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: break-word;
}

body,
p {
  margin: 0;
}

.page-header {
  position: running(page-header);
}

.page-footer {
  position: running(page-footer);
}

.page-header,
.page-footer {
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 7.5pt;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Headings */

header {
  margin-bottom: 4mm;
  padding-bottom: 3mm;
  border-bottom: 1.5pt solid var(--brand);
}

.organisation {
  color: var(--brand);
  font-size: 10pt;
  font-weight: bold;
}

h1 {
  margin: 1mm 0;
  font-size: 18pt;
  line-height: 1.2;
}

h2 {
  margin: 5mm 0 1.5mm;
  color: var(--brand);
  font-size: 10.5pt;
  break-after: avoid;
}

/* Tables. A `thead` repeats on every page. Columns without a width share the remainder equally. */

table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

tr {
  break-inside: avoid;
}

th,
td {
  box-sizing: border-box;
  padding: 1.3mm 2mm;
  border-bottom: 0.5pt solid var(--border);
  text-align: left;
  vertical-align: top;
}

th {
  background: var(--inset);
  color: var(--text-secondary);
  font-size: 7.5pt;
}

.numeric {
  text-align: right;
}

.total {
  font-weight: bold;
}

/* A table of labelled values: each cell starts with a `.caption`. */
.facts td {
  padding: 0 4mm 2mm 0;
  border: none;
}

.facts td:nth-child(2) {
  width: 40%;
}

.facts td:nth-child(3) {
  width: 25%;
}

/* Text */

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 7.5pt;
}

.multiline {
  white-space: pre-line;
}

/* A pill always holds a word, so it stays legible on a monochrome printer. */

.pill {
  padding: 0.2mm 1.6mm;
  border-radius: 1.4mm;
  background: #e2e8f0;
  color: #475569;
  font-size: 7.5pt;
  font-weight: bold;
  white-space: nowrap;
}

.pill.info {
  background: #dbeafe;
  color: var(--brand);
}

.pill.success {
  background: #d1fae5;
  color: #047857;
}

.pill.warning {
  background: #fef3c7;
  color: #92400e;
}

.pill.danger {
  background: #fee2e2;
  color: var(--danger);
}
