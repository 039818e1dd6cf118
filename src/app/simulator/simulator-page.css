:host {
  background: var(--screen);
}

main {
  display: grid;
  flex: none;
  grid-template: 'bar' auto 'alarms' auto 'plot' minmax(120px, 1fr) 'readings' auto 'holds' auto / minmax(0, 1fr);
  height: calc(100% * (1 - var(--sheet-share)));
  overflow: hidden auto;
}

main.wide {
  grid-template:
    'bar alarms' auto
    'plot panels' minmax(120px, 1fr)
    'readings panels' auto
    'readings holds' 55px
    / minmax(0, 1fr) calc(clamp(320px, 38%, 400px) + var(--ion-safe-area-right, 0px));
  height: 100%;
  padding-bottom: var(--ion-safe-area-bottom, 0px);
}

.bar {
  grid-area: bar;
  gap: 0;
  min-height: calc(46px + var(--ion-safe-area-top, 0px));
  padding-right: 0;
  padding-left: calc(12px + var(--ion-safe-area-left, 0px));
}

.heading {
  display: -webkit-box;
  flex: 1;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: 0.875rem;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

.bar h1 {
  display: inline;
  font-size: inherit;
}

.heading b {
  margin-right: 3px;
  color: var(--accent);
}

/* A dot on Save while there is something to save. */
.unsaved {
  background: radial-gradient(circle at 35px 9px, var(--accent) 4px, transparent 4.5px);
}

.icon-button {
  font-size: 22px;
}

.toggle {
  min-height: 44px;
  padding: 0 2px 0 6px;
  font-size: 0.8125rem;
  font-weight: 650;
}

.toggle span {
  display: block;
  min-width: 3.75rem;
  padding: 6px 0;
  border: 1px solid var(--outline);
  border-radius: 999px;
}

app-alarm-banner {
  grid-area: alarms;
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

app-control-panels {
  grid-area: panels;
}

.wide app-monitor-strip {
  padding-bottom: 4px;
}

.wide app-plot-view,
.wide app-monitor-strip {
  margin-left: var(--ion-safe-area-left, 0px);
}

.wide app-alarm-banner,
.wide app-hold-bar,
.wide app-control-panels {
  border-right: var(--ion-safe-area-right, 0px) solid transparent;
  background-color: var(--ground);
}

.wide app-alarm-banner {
  margin-top: var(--ion-safe-area-top, 0px);
}
