@font-face {
  font-family: Inter-Regular;
  src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../mobile/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../../mobile/assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
/* As on a phone, a double tap selects nothing unless the text asks for it. */
body:not(:has(iframe)) {
  user-select: none;
}
/* The app's fields draw their own focus. */
input[dir],
textarea {
  outline: none;
}
