h1 {
  margin: 0;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.35;
}

.centered {
  text-align: center;
  text-wrap: balance;
}

.tagline {
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.wechat-hint {
  position: sticky;
  top: 8px;
  margin: 0 0 12px;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--warning-soft);
  font-size: 0.875rem;
}

.photos {
  display: flex;
  gap: 2px;
  overflow-x: auto;
  margin: -16px -16px 16px;
  scroll-snap-type: x mandatory;
}

/* One photo fills the row. With more, the edge of the next one shows that the row scrolls. */
.photos img {
  flex: 1 0 88%;
  min-width: 0;
  aspect-ratio: 4 / 3;
  background: var(--surface-raised);
  object-fit: cover;
  scroll-snap-align: center;
}

.price {
  margin: 0 0 2px;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.25;
}

.price span {
  color: var(--text-secondary);
  font-size: 1rem;
  font-weight: 400;
}

.region {
  margin-top: 4px;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 12px 0 0;
  padding: 0;
  list-style: none;
}

.tags li {
  padding: 2px 8px;
  border-radius: 7px;
  background: var(--surface-raised);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.tags li:first-child {
  background: var(--accent-soft);
  color: var(--accent);
}

.body {
  margin: 16px 0 0;
  white-space: pre-line;
}

.button {
  margin: 16px 0 12px;
}

.floating {
  position: sticky;
  bottom: 16px;
  box-shadow: 0 8px 20px -8px var(--primary);
}

.unavailable {
  padding: 48px 24px 24px;
}

.unavailable svg {
  width: 80px;
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 26px;
  background: var(--surface-raised);
  fill: none;
  stroke: var(--text-secondary);
  stroke-linecap: round;
  stroke-width: 1.8;
}
