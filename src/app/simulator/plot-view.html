@if (showsLoops()) {
  @for (loop of loops(); track $index) {
    <div class="loop" role="img" [attr.aria-label]="loop.x.name + ' and ' + loop.y.name + ' loop'">
      <p class="name" [style.color]="loop.y.colour">
        {{ loop.y.name }} <span>{{ loop.y.unit }}</span>
      </p>
      <div #area class="area">
        @for (tick of loop.y.ticks; track $index) {
          <div class="tick" [class]="tick.kind" [style.bottom.%]="tick.percent">
            <span>{{ tick.label }}</span>
          </div>
        }
        @for (tick of loop.x.ticks; track $index) {
          <div class="tick upright" [class]="tick.kind" [style.left.%]="tick.percent">
            <span>{{ tick.label }}</span>
          </div>
        }
      </div>
      <p class="name below" [style.color]="loop.x.colour">
        {{ loop.x.name }} <span>{{ loop.x.unit }}</span>
      </p>
    </div>
  }
} @else {
  @for (lane of lanes(); track $index) {
    <div class="lane" role="img" [attr.aria-label]="lane.name + ' waveform in ' + lane.unit">
      <p class="name" [style.color]="lane.colour">
        {{ lane.name }} <span>{{ lane.unit }}</span>
        @if ($first) {
          <span class="aside">▲ patient-triggered</span>
        } @else if ($last) {
          <span class="aside">{{ sweepS() }} s sweep</span>
        }
      </p>
      <div #area class="area" [style.--seconds]="sweepS()">
        @for (tick of lane.ticks; track $index) {
          <div class="tick" [class]="tick.kind" [style.bottom.%]="tick.percent">
            <span>{{ tick.label }}</span>
          </div>
        }
      </div>
    </div>
  }
}
<div #canvases class="canvases" aria-hidden="true"></div>
<div class="state" role="status">
  @switch (session().live.runState()) {
    @case ('paused') {
      <p>Paused</p>
    }
    @case ('reset') {
      <p>Simulation reset</p>
    }
  }
</div>
