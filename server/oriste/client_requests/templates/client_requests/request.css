.message {
  margin: 4px 0 16px;
}
.field + .field {
  margin-top: 14px;
}
.field input {
  width: 100%;
  height: 48px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}
.field input[aria-invalid] {
  border-color: var(--error);
}
.field-error {
  margin-top: 4px;
  color: var(--error);
  font-size: 0.8125rem;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
fieldset:disabled {
  opacity: 0.6;
}
.tile {
  position: relative;
  flex-direction: column;
  min-height: 96px;
  border-radius: 14px;
}
.tile svg {
  width: 30px;
  height: 30px;
}
.tile:focus-within {
  box-shadow: 0 0 0 2px var(--accent);
}
.tile input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.previews {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
  padding: 0;
  list-style: none;
}
.previews:not(:empty) {
  margin-top: 14px;
}
.previews li {
  position: relative;
}
.thumbnail {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100px;
  border-radius: 8px;
  background: var(--background);
  color: var(--on-surface-variant);
}
.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100px;
  border-radius: 8px;
  object-fit: cover;
}
.remove {
  position: absolute;
  top: 0;
  right: 0;
  width: 48px;
  height: 48px;
  padding: 4px 4px 16px 16px;
  border: 0;
  background: none;
  cursor: pointer;
}
.remove svg {
  width: 28px;
  height: 28px;
  padding: 5px;
  border-radius: 50%;
  background: rgba(0, 0, 0, 0.65);
  color: #fff;
  stroke-width: 2.5;
}
progress {
  display: block;
  width: 100%;
  margin-bottom: 10px;
  accent-color: var(--accent);
}
