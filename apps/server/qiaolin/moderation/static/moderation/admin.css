/* Colours mix with the admin site's variables, so that they follow its light and dark themes. */

.moderation-page {
  max-width: 520px;
  overflow-wrap: anywhere;
}

.moderation-page.two-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 16px;
  align-items: start;
  max-width: 1120px;
}

@media (max-width: 900px) {
  .moderation-page.two-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

.panels {
  display: grid;
  gap: 16px;
}

.panel {
  display: grid;
  gap: 12px;
  padding: 16px 20px 20px;
  border: 1px solid var(--border-color);
  border-radius: 12px;
}

.panel :is(h2, h3, p, dl, dt, dd) {
  margin: 0;
  padding: 0;
}

.panel h2 {
  color: var(--body-quiet-color);
  font-size: 0.8125rem;
  font-weight: 600;
}

.panel h2.subheading {
  padding-top: 14px;
  border-top: 1px solid var(--hairline-color);
}

.panel h3,
.counts dd {
  color: var(--body-loud-color);
  font-size: 1.25rem;
  font-weight: 700;
}

.panel img {
  display: block;
  height: 160px;
  max-width: 100%;
  border-radius: 8px;
  object-fit: cover;
}

.panel p a {
  text-decoration: underline;
}

.panel .note {
  color: var(--body-quiet-color);
  font-size: 0.8125rem;
  font-weight: 400;
}

.panel .user-text {
  font-size: 1rem;
  line-height: 1.6;
  white-space: pre-wrap;
}

.panel .quotation {
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--darkened-bg);
}

.panel-header,
.panel .items {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.panel-header {
  justify-content: space-between;
}

.counts {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
}

.reasons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.reasons p {
  grid-column: 1 / -1;
}

.badge,
.decision-button {
  --tone: #7a869a;
  background: color-mix(in srgb, var(--tone) 16%, var(--body-bg));
  color: color-mix(in srgb, var(--tone) 55%, var(--body-loud-color));
  font-weight: 600;
}

.badge {
  padding: 3px 8px;
  border-radius: 7px;
  font-size: 0.75rem;
  white-space: nowrap;
}

.decision-button {
  display: block;
  width: 100%;
  padding: 12px 0;
  border: 0;
  border-radius: 10px;
  font-family: inherit;
  font-size: 0.875rem;
  line-height: 20px;
  text-align: center;
  cursor: pointer;
}

.decision-button:hover {
  box-shadow: inset 0 0 0 1px var(--tone);
}

a.decision-button.primary {
  background: var(--default-button-bg);
  color: var(--button-fg);
}

:is(.badge, .decision-button):is(.success, .dismissed, .active) {
  --tone: #10a372;
}

:is(.badge, .decision-button):is(.danger, .upheld, .suspended) {
  --tone: #ef4444;
}

.badge:is(.warning, .open) {
  --tone: #e59400;
}

.app-moderation #result_list tbody :is(th, td) {
  padding-block: 12px;
  vertical-align: middle;
}
