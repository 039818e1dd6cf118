@let nameError = wasSubmitted() ? problemOf(form.controls.name) : null;
@let notesError = problemOf(form.controls.notes);
<div class="bar">
  <h1>{{ request().title }}</h1>
  <button type="button" class="pill" (click)="host.dismiss(undefined, 'cancel')">Cancel</button>
  <button form="save-form" class="pill filled" [attr.aria-disabled]="isSaving()">
    {{ isSaving() ? 'Saving…' : 'Save' }}
  </button>
</div>
<ion-content>
  <form id="save-form" class="column" [formGroup]="form" (ngSubmit)="submit()">
    @if (failure(); as message) {
      <app-inline-error [message]="message" />
    }
    <div class="field">
      <label for="case-name">Name</label>
      <input
        id="case-name"
        type="text"
        dir="auto"
        autocomplete="off"
        enterkeyhint="done"
        aria-required="true"
        formControlName="name"
        [attr.aria-invalid]="nameError !== null"
      />
      @if (nameError) {
        <app-inline-error [message]="nameError" />
      }
    </div>
    <div class="field">
      <label for="case-notes">Notes</label>
      <textarea
        id="case-notes"
        rows="5"
        dir="auto"
        formControlName="notes"
        [attr.aria-invalid]="notesError !== null"
      ></textarea>
      @if (notesError) {
        <app-inline-error [message]="notesError" />
      } @else {
        <p class="note count">Optional · {{ lengthOf(form.controls.notes.value) }} of {{ maxNotesLength }}</p>
      }
    </div>
  </form>
</ion-content>
