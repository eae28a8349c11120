/* react-native-web ignores `thumbColor` while a Switch is on, and paints the thumb teal. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
