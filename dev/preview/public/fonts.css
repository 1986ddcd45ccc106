@font-face {
  font-family: 'NotoSans-Regular';
  src: url('/app-assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'NotoSans-SemiBold';
  src: url('/app-assets/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: 'NotoSerif-SemiBold';
  src: url('/app-assets/fonts/NotoSerif-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/icon-fonts/MaterialDesignIcons.ttf');
}
