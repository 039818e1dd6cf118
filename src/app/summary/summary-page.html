<header class="bar">
  <button type="button" class="icon-button" aria-label="Back" (click)="navigation.back()">
    <app-icon [icon]="backIcon" />
  </button>
  <h1>Session summary</h1>
</header>
<ion-content>
  <!-- Focusable, so that the keyboard can scroll a page that has no controls. -->
  <div class="column" tabindex="0" role="region" aria-label="Session log">
    @if (log.error(); as error) {
      <p class="error" role="alert">The summary could not be read. {{ error.message }}</p>
    } @else if (log.value() === null) {
      <p class="note">You have no summary at this address. Go back to start a session.</p>
    } @else if (log.hasValue()) {
      <h2 dir="auto">{{ session()?.title() }}</h2>
      <dl>
        @for (total of totals(); track total.label) {
          <div>
            <dt class="note">{{ total.label }}</dt>
            <dd>{{ total.value }}</dd>
          </div>
        }
      </dl>
      @if (session()?.logFailure(); as failure) {
        <p class="error" role="alert">This log is not stored yet. {{ failure }}</p>
      }
      <ol class="rows">
        @for (row of rows(); track $index) {
          <li>
            <span class="time note">{{ row.time }}</span>
            <span class="event">
              <b>{{ row.title }}</b>
              <span class="detail" [class]="row.priority">{{ row.detail }}</span>
            </span>
          </li>
        } @empty {
          <li class="note">No changes, holds or alarms yet. Go back and try a control.</li>
        }
      </ol>
      <app-more-rows [shownCount]="rows().length" (needed)="showMore()" />
    }
  </div>
</ion-content>
