<div class="tabs" role="tablist" aria-label="Panels">
  @for (tab of tabs; track tab.panel) {
    <button
      type="button"
      role="tab"
      [attr.aria-selected]="panel() === tab.panel"
      (click)="panel.set(tab.panel); tabTapped.emit()"
    >
      {{ tab.label }}
    </button>
  }
</div>

@if (panel() === 'ventilator') {
  <div class="ion-content-scroll-host" role="tabpanel" aria-label="Ventilator">
    <div class="panel">
      <app-field-list [session]="session()" [groups]="['vent']" />
      <h2 class="section-title">Alarm limits</h2>
      <app-field-list [session]="session()" [groups]="['alarmLimits']" />
    </div>
  </div>
} @else {
  @let scenario = session().scenario;
  <div class="ion-content-scroll-host" role="tabpanel" aria-label="Patient">
    <div class="panel">
      @if (scenario) {
        <p class="text">
          <b>{{ scenario.summary }}</b> {{ scenario.description }}
          <span class="note">The opening settings are not a recommendation.</span>
        </p>
      }
      @if (session().text().notes; as notes) {
        <p class="text notes" dir="auto">{{ notes }}</p>
      }
      <app-field-list [session]="session()" [groups]="['lung', 'effort']" />
      @if (scenario) {
        <h2 class="section-title">Learning points</h2>
        <ul class="text">
          @for (point of scenario.learningPoints; track point) {
            <li>{{ point }}</li>
          }
        </ul>
      }
    </div>
  </div>
}

<!-- Below the controls, so that it does not move the one under the user's thumb. -->
<div role="status">
  @if (inverseRatioText(); as ratio) {
    <p class="warning">Inverse I:E ratio ({{ ratio }}): gas may be trapped.</p>
  }
</div>
