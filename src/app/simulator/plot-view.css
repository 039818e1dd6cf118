:host {
  --gutter: 2.9em;
  --margin: 4px;
  --grid: #0e3235;
  position: relative;
  display: grid;
  grid-template: repeat(3, 1fr) / 1fr;
  contain: strict;
  /* An opaque layer of its own: each frame is composited from this up, and not from the whole page. */
  background: var(--screen);
  will-change: transform;
  font-size: min(0.6875em, 14px);
  line-height: 1.2;
}

:host(.loops) {
  grid-template: 1fr auto / 1fr 1fr;
}

.lane,
.loop {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.name {
  font-size: 1.1em;
  font-weight: 700;
  white-space: nowrap;
}

.name span {
  font-weight: 400;
}

/* Inside the plot, over the oldest part of the trace, so that the lane is all plot. */
.lane .name {
  position: absolute;
  top: 4px;
  left: var(--gutter);
  z-index: 1;
  padding: 0 4px;
  border-radius: 0 0 6px;
  /* Otherwise the three would share one layer as large as the plot. */
  will-change: transform;
  background: color-mix(in srgb, var(--screen) 75%, transparent);
}

.area {
  position: relative;
  flex: 1;
  margin: 3px var(--margin) 3px var(--gutter);
  container-type: size;
}

/* One line a second. */
.lane .area {
  background: linear-gradient(to right, var(--grid) 1px, transparent 0) 0 0 / calc(100% / var(--seconds)) 100%;
}

/* Room for the efforts' marks. */
.lane:first-child .area {
  margin-bottom: 7px;
}

.loop .name {
  margin: 6px 0 6px 8px;
}

.loop .name.below {
  margin: 0 0 4px var(--gutter);
  text-align: center;
}

.loop .area {
  margin: 4px 16px 1.8em var(--gutter);
}

.rule {
  position: absolute;
  width: 100%;
  height: 1px;
  margin: 0 0 -0.5px;
  background: var(--grid);
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.rule.zero {
  background: #3f6c69;
}

.rule span {
  position: absolute;
  right: calc(100% + 4px);
  translate: 0 -50%;
}

/* The labels at a lane's ends lean inwards, clear of the next lane's. */
.lane .rule:first-child span {
  translate: 0 -80%;
}

.lane .rule:last-child span {
  translate: 0 -20%;
}

.rule.upright {
  width: 1px;
  height: 100%;
  margin: 0 0 0 -0.5px;
}

.rule.upright span {
  top: calc(100% + 4px);
  right: auto;
  translate: -50% 0;
}

@container (max-height: 4.5em) {
  .rule.inner {
    display: none;
  }
}

@container (max-height: 9em) {
  .rule.quarter {
    display: none;
  }
}

.canvases {
  position: absolute;
  inset: 0 var(--margin) 0 var(--gutter);
  contain: strict;
  pointer-events: none;
}

:host(.loops) .canvases {
  inset: 0;
}

.caveat {
  grid-column: span 2;
  padding: 0 8px 4px;
  color: var(--muted);
  text-align: center;
}

.legend {
  position: absolute;
  top: 5px;
  right: 8px;
  display: flex;
  gap: 8px;
  color: var(--muted);
}

.sweep {
  position: absolute;
  top: calc(200% / 3);
  right: 0;
  display: grid;
  place-content: start end;
  min-width: 56px;
  height: 44px;
  padding: 4px 6px;
  outline-offset: -2px;
  visibility: var(--sweep-visibility, inherit);
}

.sweep span {
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--surface);
  color: var(--accent);
  font-weight: 700;
}

.state {
  position: absolute;
  inset: calc(100% / 3 + 4px) 8px auto auto;
}

.state p {
  padding: 2px 12px;
  border-radius: 999px;
  background: var(--ink);
  color: var(--screen);
  font-size: 1.1em;
  font-weight: 700;
}
