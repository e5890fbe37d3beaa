/*
 * A phone keeps the layout of a covered screen, but the web navigator sets `display: none` on it. Every list row then
 * measures 0, so FlashList renders all rows and loses its scroll position.
 */
[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
