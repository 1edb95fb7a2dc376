@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter stands in for the phone's system font, under a name in react-native-web's font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

body {
  margin: 0;
  background: #cbd5e1;
}

#root {
  display: flex;
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  overflow: clip;
}

input,
textarea {
  outline: none;
}

[data-testid='drag-handle'] {
  touch-action: none;
}
