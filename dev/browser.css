/*
 * A phone keeps the layout of a covered screen, but the web navigator sets `display: none` on it. Every list row then
 * measures 0, so FlashList renders all rows and loses its scroll position.
 */
[inert][style*='display: none'] {
  display: flex !important;
}

/* A phone detaches a covered screen and an inactive tab, but the web navigator paints such a tab under the active one. */
[inert] {
  visibility: hidden;
}
