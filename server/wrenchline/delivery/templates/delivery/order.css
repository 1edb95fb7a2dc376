header {
  position: relative;
  padding-right: 30mm;
}

.qr-code {
  position: absolute;
  top: -1mm;
  right: -2mm;
  width: 27mm;
  image-rendering: pixelated;
}

.order-title {
  margin-bottom: 1.5mm;
  font-size: 12pt;
}

.paragraph {
  margin-bottom: 2mm;
}

/* Columns */

.step-number {
  width: 11mm;
}

.outcome,
.type {
  width: 27mm;
}

.author {
  width: 47mm;
}

.choice {
  width: 12mm;
  padding-right: 0;
  padding-left: 0;
  text-align: center;
}

.handwriting {
  width: 50mm;
  border-left: 0.5pt solid var(--border);
}

/* Room to write */

.blank td {
  height: 8mm;
}

.checkbox {
  width: 4mm;
  height: 4mm;
  margin: 0 auto;
  border: 0.75pt solid var(--text-secondary);
  font-size: 12pt;
  font-weight: bold;
  line-height: 4mm;
  text-align: center;
}

.sign-off {
  break-inside: avoid;
}

.signature {
  display: inline-block;
  width: 82mm;
  margin-top: 15mm;
  padding-top: 1mm;
  border-top: 0.75pt solid var(--text);
}

.signature + .signature {
  margin-left: 10mm;
}

/* Photos, two in a row */

figure {
  display: inline-block;
  width: 85mm;
  margin: 0 2mm 3mm 0;
  vertical-align: top;
}

.photos {
  orphans: 1;
  widows: 1;
}

.photo {
  display: block;
  width: 85mm;
  height: 60mm;
  margin-bottom: 1mm;
  background: var(--inset);
  line-height: 60mm;
  object-fit: contain;
  text-align: center;
}
