@if (current.session(); as session) {
  <main [class.wide]="isWide()" [style.--sheet-share]="reservedShare()">
    <div class="bar">
      <button type="button" class="icon-button" aria-label="Back" (click)="navigation.back()">
        <app-icon [icon]="icons.chevronBack" />
      </button>
      <div class="heading">
        <b>{{ modeLabel(session.live.settings().mode) }}</b>&ngsp;
        <h1>
          <bdi>{{ session.title() }}</bdi>
        </h1>
      </div>
      <button type="button" class="toggle" (click)="showsLoops.set(!showsLoops())">
        <span>{{ showsLoops() ? 'Waves' : 'Loops' }}</span>
      </button>
      <button
        type="button"
        class="icon-button"
        aria-label="Save"
        [class.unsaved]="session.hasUnsavedChanges()"
        (click)="current.save(session)"
      >
        <app-icon [icon]="icons.saveOutline" />
      </button>
      <button type="button" class="icon-button" aria-label="Menu" aria-haspopup="dialog" (click)="showMenu(session)">
        <app-icon [icon]="icons.ellipsisVertical" />
      </button>
    </div>
    <app-alarm-banner [session]="session" />
    <app-plot-view [session]="session" [showsLoops]="showsLoops()" />
    <app-monitor-strip [readings]="session.live.readings()" />
    <app-hold-bar [session]="session" />
    @if (isWide()) {
      <app-control-panels [session]="session" [(panel)]="panel" />
    }
  </main>
  <app-control-sheet
    [session]="session"
    [isOpen]="isOnScreen() && !isWide()"
    [(share)]="sheetShare"
    [(panel)]="panel"
  />
}
