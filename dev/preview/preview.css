@font-face {
  font-family: Bitter-Bold;
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #14110f;
}

#root {
  display: flex;
  flex: 1;
  width: 100%;
  max-width: 390px;
  min-height: 0;
  max-height: 844px;
  overflow: hidden;
}

#preview-note {
  margin: 6px;
  color: #c4b7a5;
  font: 12px sans-serif;
}
