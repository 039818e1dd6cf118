:host {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
}

.tabs {
  display: flex;
  flex: none;
  margin: 0 16px;
  border-bottom: 1px solid var(--line);
}

[role='tab'] {
  flex: 1;
  min-height: 44px;
  color: var(--muted);
  font-size: 0.9375rem;
  font-weight: 700;
  outline-offset: -2px;
}

[aria-selected='true'] {
  box-shadow: inset 0 -3px 0 var(--accent);
  color: var(--ink);
}

/* The class tells Ionic's sheet that a drag here may be a scroll. */
.ion-content-scroll-host {
  flex: 1;
  overflow: hidden auto;
  overscroll-behavior: contain;
  contain: strict;
  scroll-padding: 24px 0 8px;
}

.panel {
  max-width: 40rem;
  margin: 0 auto;
  padding: 10px 16px calc(16px + var(--ion-safe-area-bottom, 0px));
}

.text {
  margin-bottom: 12px;
  font-size: 0.875rem;
}

.notes {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 18px;
}

.warning {
  padding: 5px 16px calc(5px + var(--ion-safe-area-bottom, 0px));
  background: var(--alarm-medium);
  color: var(--on-yellow);
  font-size: 0.8125rem;
  font-weight: 650;
}
