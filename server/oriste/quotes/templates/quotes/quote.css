.lines {
  margin-top: 12px;
  padding: 0;
  list-style: none;
}
.lines li,
.totals div {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.lines li {
  padding: 12px 0;
  border-top: 1px solid var(--divider);
}
.lines li div {
  min-width: 0;
}
.lines strong {
  font-weight: 500;
}
.lines li > strong,
.totals dd {
  flex: none;
  font-variant-numeric: tabular-nums;
}
.totals {
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  color: var(--on-surface-variant);
  line-height: 1.6;
}
.gross {
  color: var(--on-surface);
  font-size: 1.375rem;
  font-weight: 700;
}
.scrim {
  position: fixed;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background: rgba(0, 0, 0, 0.35);
}
.confirmation {
  padding-top: 24px;
  border: 0;
  border-radius: 20px 20px 0 0;
}
.confirmation h2 {
  font-size: 1.1875rem;
}
.confirmation p {
  margin: 6px 0 20px;
}
@page {
  size: A4;
  margin: 20mm;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 9pt sans-serif;
  }
}
@media print {
  :root {
    color-scheme: light;
  }
  .screen-only {
    display: none;
  }
  body {
    display: block;
    min-height: 0;
    background: none;
    font-size: 11pt;
  }
  header {
    padding: 0 0 5mm;
    border-bottom: 2px solid var(--primary);
    background: none;
    color: var(--on-surface-variant);
  }
  .business-name {
    color: var(--on-surface);
  }
  main {
    padding: 8mm 0 0;
  }
  .card,
  .banner {
    margin-bottom: 8mm;
    padding: 0;
    background: none;
    box-shadow: none;
  }
  .lines li,
  .totals,
  .notes {
    break-inside: avoid;
  }
  .totals {
    padding-left: 55%;
  }
  .footnote {
    break-before: avoid;
    text-align: left;
  }
}
