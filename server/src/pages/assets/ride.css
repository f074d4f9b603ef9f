.hero {
  --secondary-text: #a9b0bf;
  margin-inline: -8px;
  overflow: hidden;
  border-radius: 32px;
  background: var(--hero);
  color: #ffffff;
}

.hero-map {
  display: grid;
  background: #262a34;
}

.hero-map small {
  padding: 0 12px 4px;
  color: var(--secondary-text);
  font-size: 0.625rem;
  text-align: right;
}

.hero-text {
  display: grid;
  gap: 4px;
  padding: 16px 20px 20px;
}

/* The separator before each line's first fact is clipped. */
.facts {
  display: flex;
  flex-wrap: wrap;
  margin-left: -1em;
  clip-path: inset(0 0 0 1em);
  color: var(--secondary-text);
  font-size: 0.8125rem;
  list-style: none;
}

.facts li {
  display: flex;
}

.facts li::before {
  content: '·';
  flex: 0 0 1em;
  width: 1em;
  text-align: center;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  margin-top: 8px;
}

.figures dt {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 500;
}

.figures dd {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  list-style: none;
}

.chips li {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 5px 10px;
  border-radius: 14px;
  background: var(--control);
  font-size: 0.75rem;
  font-weight: 600;
}

.chips .accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.chips svg,
.timeline svg {
  display: block;
  width: 14px;
  height: 14px;
}

.timeline li {
  position: relative;
  display: grid;
  grid-template-columns: 48px 28px 1fr;
  gap: 12px;
}

.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  top: 28px;
  bottom: -12px;
  left: 73px;
  width: 2px;
  background: var(--accent-tint);
}

.timeline b {
  display: block;
  padding-top: 3px;
  font-weight: 600;
}

.timeline-time {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.timeline-icon {
  display: grid;
  place-items: center;
  height: 28px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.timeline li:is(:first-child, :last-child) .timeline-icon {
  background: var(--accent-fill);
  color: #ffffff;
}

.description {
  white-space: pre-line;
}
