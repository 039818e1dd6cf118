:host {
  display: block;
}

/* A fixed height, so that an alarm never moves the traces. */
.banner {
  display: flex;
  align-items: center;
  height: 48px;
  padding-left: 12px;
  background: var(--ground);
  color: #fff;
  font-size: 14px;
  font-weight: 600;
  line-height: 1.2;
}

.high {
  background: var(--alarm-high);
}

.medium {
  background: var(--alarm-medium);
  color: var(--on-yellow);
}

.advisory {
  background: var(--alarm-advisory);
}

.crowded {
  font-size: 12px;
}

b {
  margin-right: 3px;
  padding: 0 7px;
  border-radius: 999px;
  background: #fff;
  color: #111;
  font-size: 11px;
  font-weight: 800;
  text-transform: uppercase;
}

.medium b {
  background: var(--on-yellow);
  color: #fff;
}

.quiet {
  color: var(--muted);
  font-weight: 400;
}

button {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: 58px;
  height: 100%;
  margin-left: auto;
  outline-color: currentColor;
  outline-offset: -3px;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

app-icon {
  font-size: 20px;
}
