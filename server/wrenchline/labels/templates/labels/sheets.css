@page {
  margin: 0 !important;

  @bottom-right {
    content: none;
  }
}

section + section {
  break-before: page;
}

.label {
  position: absolute;
  display: flex;
  box-sizing: border-box;
  align-items: center;
  padding: 0 3mm 0 1.5mm;
  color: #000;
  line-height: 1.25;
}

.qr-code {
  flex: none;
  image-rendering: pixelated;
}

.text {
  flex: 1;
  min-width: 0;
}

.code {
  font-size: 1.5em;
  font-weight: bold;
}

.code.long {
  font-size: 1.1em;
}

.name {
  margin: 0.2em 0 0.4em;
  line-clamp: 3;
}

.location {
  font-size: 0.8em;
  line-clamp: 2;
}
