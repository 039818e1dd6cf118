:host {
  position: relative;
  display: block;
}

.surface {
  overflow: hidden;
  border-radius: 20px 20px 0 0;
  background: var(--ground);
  box-shadow: 0 -1px 0 var(--line);
}

.controls {
  padding-bottom: max(4px, var(--safe-bottom));
}

.tucked {
  height: calc(max(44px, 2.2em) + max(4px, var(--safe-bottom)));
}

.covered {
  visibility: hidden;
}

.raised {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  max-height: calc(100dvh - var(--safe-top) - 150px);
  padding-bottom: var(--safe-bottom);
}

.raised:not([style*='height']) {
  min-height: calc(100% + 8em);
}

.raised[hidden] {
  display: none;
}

/* On a wide screen it is a column beside the traces, with nowhere to be dragged. */
@media (orientation: landscape) and (min-width: 560px) {
  .surface {
    min-height: 100%;
    margin-top: 0 !important;
    padding-right: var(--safe-right);
    border-radius: 0;
    box-shadow: none;
  }

  .surface:not(.raised) {
    display: grid;
    align-content: end;
    height: auto !important;
  }

  .raised,
  .raised:not([style*='height']) {
    height: 100% !important;
    min-height: 0;
    max-height: none;
  }
}
