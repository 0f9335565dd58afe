[hidden] {
  display: none !important;
}
#scroller,
#notice {
  position: fixed;
  inset: 0;
  overflow: auto;
}
#scroller {
  padding-bottom: 64px;
  background: var(--fill);
  /* The viewer does its own zoom, and keeps the reader's place itself. */
  touch-action: pan-x pan-y;
  overflow-anchor: none;
}
#pages {
  --gap: calc(10px * var(--zoom, 1));
  display: grid;
  grid-template-columns: 100%;
  gap: var(--gap);
  width: calc(min(100%, 900px) * var(--zoom, 1));
  margin: 0 auto;
  padding: var(--gap);
  user-select: none;
}
#pages > div {
  background: var(--page);
  box-shadow: var(--shadow);
  color: var(--muted);
  text-align: center;
  align-content: center;
}
#pages canvas,
#pages img {
  display: block;
  width: 100%;
}
#tools {
  position: fixed;
  bottom: 12px;
  left: 50%;
  display: flex;
  align-items: center;
  padding: 0 4px 0 18px;
  border-radius: 22px;
  background: var(--ink);
  color: var(--page);
  font-size: 14px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
  transform: translateX(-50%);
}
#count {
  margin-right: 8px;
}
#tools button {
  width: 44px;
  height: 44px;
  min-height: 0;
  margin: 0;
  background: none;
  touch-action: manipulation;
}
#tools button:disabled {
  opacity: 0.35;
  cursor: default;
}
#tools svg {
  display: block;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
#notice {
  padding: 72px max(24px, 50% - 200px) 24px;
  background: var(--page);
  text-align: center;
}
#notice h1 {
  font-size: 17px;
  font-weight: 600;
}
#notice p,
#notice label {
  font-size: 14px;
}
#notice label {
  display: block;
  font-weight: 600;
  text-align: left;
}
#notice input {
  width: 100%;
  min-height: 50px;
  margin-top: 6px;
  padding: 0 16px;
  border: 1px solid var(--faint);
  border-radius: var(--radius-field);
  font-size: 16px;
}
