:host {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 5px 6px 6px;
  container-type: inline-size;
}

button {
  background: var(--surface);
}

.hold {
  display: grid;
  flex: 1;
  place-content: center;
  min-width: 0;
  height: 44px;
  border-radius: 999px;
  line-height: 1.2;
  white-space: nowrap;
}

.name {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  font-size: 13px;
  font-weight: 650;
}

.name app-icon {
  font-size: 15px;
}

.status {
  font-size: clamp(10.5px, 3.2cqw, 13px);
  font-variant-numeric: tabular-nums;
}

.icon-button {
  font-size: 20px;
}

[aria-pressed='true'],
.resume {
  background: var(--accent);
  color: var(--on-accent);
}
