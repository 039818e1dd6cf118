:host {
  --gutter: 36px;
  --margin: 8px;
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
  border-top: 1px solid #0e3235;
}

/* One line a second. */
.lane .area {
  background: linear-gradient(to right, #0e3235 1px, transparent 0) 0 0 / calc(100% / var(--seconds)) 100%;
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
  border: 0;
  outline: 1px solid #0e3235;
}

.zero {
  position: absolute;
  width: 100%;
  border-top: 1px solid #3f6c69;
}

.zero.upright {
  width: 0;
  height: 100%;
  border-left: 1px solid #3f6c69;
}

.tick {
  position: absolute;
  right: calc(100% + 4px);
  translate: 0 50%;
  color: var(--muted);
  font-size: 11px;
  font-variant-numeric: tabular-nums;
}

.tick.below {
  top: calc(100% + 4px);
  right: auto;
  translate: -50% 0;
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
