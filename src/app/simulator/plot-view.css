:host {
  --gutter: 36px;
  --margin: 8px;
  --grid: #0e3235;
  position: relative;
  display: flex;
  flex-direction: column;
  padding-top: 2px;
  contain: strict;
  font-size: 12px;
  line-height: 14px;
}

:host(.loops) {
  flex-direction: row;
}

.lane,
.loop {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.name {
  display: flex;
  gap: 5px;
  margin: 0 var(--margin) 1px calc(var(--gutter) + 2px);
  font-weight: 700;
}

.name span {
  font-weight: 400;
}

.aside {
  margin-left: auto;
  color: var(--muted);
  font-size: 11px;
}

.area {
  position: relative;
  flex: 1;
  margin: 0 var(--margin) 7px var(--gutter);
  container-type: size;
}

/* One line a second. */
.lane .area {
  background: linear-gradient(to right, var(--grid) 1px, transparent 0) 0 0 / calc(100% / var(--seconds)) 100%;
}

.loop .name {
  margin-block: 6px;
}

.loop .name.below {
  justify-content: center;
  margin-top: 0;
}

.loop .area {
  margin: 0 16px 20px var(--gutter);
}

.tick {
  position: absolute;
  width: 100%;
  height: 1px;
  margin: 0 0 -0.5px;
  background: var(--grid);
  color: var(--muted);
  font-size: 11px;
  font-variant-numeric: tabular-nums;
}

.tick.zero {
  background: #3f6c69;
}

.tick span {
  position: absolute;
  right: calc(100% + 4px);
  translate: 0 -50%;
}

.tick.upright {
  width: 1px;
  height: 100%;
  margin: 0 0 0 -0.5px;
}

.tick.upright span {
  top: calc(100% + 4px);
  right: auto;
  translate: -50% 0;
}

@container (max-height: 55px) {
  .tick.inner {
    display: none;
  }
}

@container (max-height: 100px) {
  .tick.quarter {
    display: none;
  }
}

.canvases {
  position: absolute;
  inset: 0 var(--margin) 0 var(--gutter);
  contain: strict;
}

:host(.loops) .canvases {
  inset: 0;
}

.state {
  position: absolute;
  inset: 1px 0 auto;
  display: flex;
  justify-content: center;
}

.state p {
  padding: 2px 12px;
  border-radius: 999px;
  background: var(--ink);
  color: var(--screen);
  font-weight: 700;
}
