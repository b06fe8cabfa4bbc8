/*
 * Costs that grow with the rows on the page, and that a phone's views do not have. Neither rule
 * moves a pixel.
 */

/* A flex column lays out every row again when one changes. An empty list needs it to center. */
[data-testid='Gradual list'] > :has(> :nth-child(2)) {
  display: block;
}

/* react-native-web makes each view a layer, which every hit test visits. One per row is enough. */
[data-testid='Gradual list'] > * > * :is(div, button) {
  position: static;
  z-index: auto;
}
