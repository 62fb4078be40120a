@font-face {
  font-family: Roboto-Regular;
  src: url('../App/Assets/Fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../App/Assets/Fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../App/Assets/Fonts/Roboto-Bold.ttf');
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
  background: #89857c;
}

/* A desktop window shows the app at the width of a large phone. */
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
