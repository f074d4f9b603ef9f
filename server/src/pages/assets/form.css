.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 54px;
  padding-inline: 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.bullets {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
