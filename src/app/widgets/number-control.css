:host {
  display: grid;
  gap: 2px;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
  font-size: 0.875rem;
}

label {
  font-weight: 650;
}

.hint {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.inputs {
  display: flex;
  gap: 14px;
}

[type='range'] {
  flex: 1;
  width: 0;
  height: 44px;
  margin: 0 -9px;
  appearance: none;
  background: linear-gradient(var(--outline), var(--outline)) center / calc(100% - 18px) 3px no-repeat;
  /* A drag repaints only this layer, not the whole panel. */
  will-change: transform;
}

[type='range']::-webkit-slider-thumb {
  /* iOS drags only by the thumb, so it is larger than it looks. */
  width: 44px;
  height: 44px;
  appearance: none;
  background: radial-gradient(circle, var(--accent) 12.5px, transparent 13px);
  box-shadow: none;
}

.stepper {
  display: flex;
  border-radius: 999px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--line);
}

button {
  width: 46px;
  border-radius: 999px;
  font-size: 1.5rem;
  line-height: 1;
}

.value {
  position: relative;
  width: 4.75rem;
  min-height: 2.75rem;
}

.value input {
  position: absolute;
  width: 100%;
  height: 100%;
  padding: 0 0 0.8rem;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 1.1875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.value.bare input {
  padding: 0;
}

.value span {
  position: absolute;
  inset: auto 0 2px;
  color: var(--muted);
  font-size: 0.6875rem;
  text-align: center;
  pointer-events: none;
}
