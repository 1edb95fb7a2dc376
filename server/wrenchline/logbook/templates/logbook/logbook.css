.date {
  width: 25mm;
}

.narrow {
  width: 28mm;
}

.medium {
  width: 40mm;
}

.summary {
  margin-bottom: 1mm;
  border-radius: 2mm;
  background: var(--inset);
}

.summary td {
  padding: 2.5mm 0.5mm;
  border: none;
  font-size: 7.5pt;
  text-align: center;
}

.summary .share {
  width: 42mm;
  color: var(--brand);
}

.figure {
  font-size: 16pt;
  font-weight: bold;
}

.history {
  font-size: 8.5pt;
}

.history tbody {
  break-inside: avoid;
}

.history td {
  padding: 0.35mm 2mm;
  border: none;
}

.history .entry td {
  padding-top: 2mm;
  padding-bottom: 0.6mm;
}

.history .step td + td {
  border-top: 0.4pt solid #e2e8f0;
}

.history tr:last-child td {
  padding-bottom: 2mm;
  border-bottom: 0.5pt solid var(--border);
}
