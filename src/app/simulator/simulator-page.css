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
    'readings panels' minmax(0, auto)
    'readings holds' auto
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
  flex: 1;
  min-width: 0;
  line-height: 1.2;
}

.bar h1 {
  overflow: hidden;
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.heading p {
  color: var(--muted);
  font-size: 0.8125rem;
}

.heading b {
  color: var(--accent);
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
