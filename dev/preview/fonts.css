@font-face {
  font-family: "Nunito-Regular";
  font-weight: 100 900;
  src: url("../../assets/fonts/Nunito-Regular.ttf");
}

@font-face {
  font-family: "Nunito-SemiBold";
  font-weight: 100 900;
  src: url("../../assets/fonts/Nunito-SemiBold.ttf");
}

@font-face {
  font-family: "Nunito-Bold";
  font-weight: 100 900;
  src: url("../../assets/fonts/Nunito-Bold.ttf");
}

@font-face {
  font-family: "Nunito-ExtraBold";
  font-weight: 100 900;
  src: url("../../assets/fonts/Nunito-ExtraBold.ttf");
}

@font-face {
  font-family: "Nunito-Black";
  font-weight: 100 900;
  src: url("../../assets/fonts/Nunito-Black.ttf");
}

@font-face {
  font-family: "MaterialDesignIcons";
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}
