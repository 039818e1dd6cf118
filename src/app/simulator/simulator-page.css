:host {
  background: var(--screen);
}

main {
  --key-height: clamp(44px, 5.2vh, 56px);
  --safe-top: var(--ion-safe-area-top, 0px);
  --safe-bottom: var(--ion-safe-area-bottom, 0px);
  --safe-left: var(--ion-safe-area-left, 0px);
  --safe-right: var(--ion-safe-area-right, 0px);
  display: grid;
  grid-template:
    'bar' max-content
    'status' max-content
    'plot' minmax(96px, 1fr)
    'readings' max-content
    'holds' max-content
    'sheet' max-content
    / minmax(0, 1fr);
  height: 100%;
  overflow: hidden auto;
  /* Larger text takes its room from the traces, for as long as the screen has any to give. */
  font-size: min(1rem, max(16px, 3.1vh - var(--safe-top) / 16));
  touch-action: manipulation;
}

.bar {
  grid-area: bar;
  gap: 0;
  min-height: calc(44px + var(--safe-top));
  padding-right: 0;
  padding-left: calc(12px + var(--safe-left));
}

.bar h1 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: min(1em, 20px);
  line-height: 1.15;
  overflow-wrap: anywhere;
}

.pill {
  padding: 0 10px;
  font-size: min(0.9375em, 20px);
}

/* A dot on Save while there is something to save. */
.unsaved {
  background: radial-gradient(circle at right 5px top 11px, var(--accent) 3.5px, transparent 4px);
  border-radius: 0;
}

.icon-button {
  font-size: 22px;
}

app-status-line {
  grid-area: status;
}

app-plot-view {
  grid-area: plot;
}

app-monitor-strip {
  grid-area: readings;
}

app-hold-bar {
  grid-area: holds;
}

app-control-sheet {
  grid-area: sheet;
}

.raised {
  --sweep-visibility: hidden;
}

/* The raised sheet covers them, and a row of half digits would invite a misreading. */
.raised app-monitor-strip,
.raised app-hold-bar {
  visibility: hidden;
}

/* The width keeps an upright phone upright when its keyboard takes half of the height. */
@media (orientation: landscape) and (min-width: 560px) {
  main {
    --key-height: clamp(44px, 50vh - 132px - var(--safe-bottom) / 2, 72px);
    grid-template:
      'bar status' max-content
      'plot holds' max-content
      'plot sheet' 1fr
      'readings sheet' max-content
      / minmax(0, 1fr) calc(clamp(300px, 40%, 26em) + var(--safe-right));
  }

  app-plot-view,
  app-monitor-strip {
    margin-left: var(--safe-left);
  }

  app-monitor-strip {
    margin-bottom: max(2px, var(--safe-bottom));
  }

  app-status-line {
    margin-top: var(--safe-top);
  }

  app-status-line,
  app-hold-bar {
    border-right: var(--safe-right) solid var(--ground);
    background: var(--ground);
  }

  .raised {
    --sweep-visibility: visible;
  }

  .raised app-monitor-strip {
    visibility: visible;
  }

  .raised app-hold-bar {
    display: none;
  }
}
