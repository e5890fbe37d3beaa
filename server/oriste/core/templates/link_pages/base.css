:root {
  --primary: #0a37f0;
  --on-primary: #fff;
  --on-primary-variant: #dce4ff;
  --accent: #1257e6;
  --accent-container: #e8effe;
  --background: #eff0f4;
  --surface: #fff;
  --divider: #e4e6eb;
  --outline: #858a94;
  --on-surface: #111318;
  --on-surface-variant: #62676f;
  --error: #c41c22;
  --error-container: #fdecea;
  --warning: #8f5500;
  --warning-container: #fff4e5;
  --success: #16713c;
  --success-container: #e6f4eb;
  --gutter: 16px;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #0a5cd6;
    --accent: #6caeff;
    --accent-container: #16243a;
    --background: #000;
    --surface: #1c1c1e;
    --divider: #2c2c2e;
    --outline: #74747a;
    --on-surface: #fff;
    --on-surface-variant: #a0a0a7;
    --error: #ff6b61;
    --error-container: #3a1512;
    --warning: #ffb340;
    --warning-container: #2a1f08;
    --success: #30d158;
    --success-container: #0e2716;
  }
}
@media screen and (min-width: 640px) {
  :root {
    --gutter: calc(50% - 288px);
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.icon-definitions {
  display: none !important;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--on-surface);
  font-family: -apple-system, Roboto, 'Segoe UI', sans-serif;
  line-height: 1.4;
  overflow-wrap: break-word;
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
header {
  padding: 24px var(--gutter) 14px;
  background: var(--primary);
  color: var(--on-primary-variant);
}
.business-name {
  color: var(--on-primary);
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.25;
}
main {
  flex: 1;
  padding: 12px calc(var(--gutter) - 4px) 24px;
}
h1 {
  color: var(--accent);
  font-size: 1.1875rem;
}
.card {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgba(0, 0, 0, 0.06);
}
.secondary,
.caption {
  color: var(--on-surface-variant);
}
.caption {
  font-size: 0.8125rem;
}
.footnote {
  margin-top: 12px;
  text-align: center;
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.error {
  background: var(--error-container);
  color: var(--error);
}
.neutral {
  background: var(--surface);
  color: var(--accent);
}
.banner {
  display: flex;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  font-weight: 500;
}
.button {
  display: flex;
  flex: 1;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-container);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  flex: 1.6;
  background: var(--primary);
  color: var(--on-primary);
}
.button.text {
  width: 100%;
  background: none;
}
.button:active {
  opacity: 0.7;
}
.button:disabled {
  opacity: 0.45;
  cursor: default;
}
.actions {
  position: sticky;
  bottom: 0;
  padding: 12px var(--gutter);
  padding-bottom: calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--divider);
  background: var(--surface);
}
.button-row {
  display: flex;
  gap: 12px;
}
.notice {
  padding: 14vh 20px 16px;
  text-align: center;
}
.notice h1 {
  margin: 16px 0 8px;
  color: inherit;
  font-size: 1.375rem;
  line-height: 1.25;
}
.notice-icon {
  display: inline-flex;
  padding: 26px;
  border-radius: 50%;
}
.notice-icon svg {
  width: 44px;
  height: 44px;
}
