import { NO_MARK, type SampleRing } from '../sim/engine/sample-ring';
import { addCanvas, COLOURS, LINE_WIDTH_PX, type Area, type Layout, type Plot } from './plot';
import { shareOf, type Channel } from './scales';

export interface LoopAxes {
  readonly x: Channel;
  readonly y: Channel;
  /** The channel whose colour it takes. */
  readonly colour: Channel;
}

export const LOOPS: readonly LoopAxes[] = [
  { x: 'pressureCmH2O', y: 'volumeMl', colour: 'pressureCmH2O' },
  { x: 'volumeMl', y: 'flowLpm', colour: 'flowLpm' },
];

const TILE_SIZE_PX = 64;
const PREVIOUS_BREATH_ALPHA = 0.42;

interface Tile {
  /** Made when the pen first comes by: a loop leaves most of its graph empty. */
  context?: CanvasRenderingContext2D;
  readonly left: number;
  readonly top: number;
  isBlank: boolean;
}

/** The current breath over the fainter previous one, as pressure-volume and flow-volume loops. */
export class Loops implements Plot {
  private readonly loops: Loop[];
  private seenEnd = 0;

  constructor(
    private readonly ring: SampleRing,
    layout: Layout,
  ) {
    layout.host.replaceChildren();
    this.loops = LOOPS.map((axes, index) => new Loop(ring, layout, layout.areas[index], axes));
  }

  draw(): void {
    const { ring } = this;
    let hasNewBreath = this.seenEnd <= ring.start;
    for (let sample = this.seenEnd; sample < ring.end && !hasNewBreath; sample++) {
      hasNewBreath = ring.mark[ring.slot(sample)] !== NO_MARK;
    }
    this.seenEnd = ring.end;
    if (hasNewBreath) {
      const [previousStart, currentStart] = [ring.breathStart(2), ring.breathStart(1)];
      for (const loop of this.loops) loop.startBreath(previousStart, currentStart);
    }
    for (const loop of this.loops) loop.extend();
  }
}

/** One loop on a grid of small canvases: a frame costs only the tile that the pen is on. */
class Loop {
  private readonly tiles: Tile[] = [];
  private readonly tileSize: number;
  private readonly margin: number;
  private penSample = 0;
  private penX = 0;
  private penY = 0;

  constructor(
    private readonly ring: SampleRing,
    private readonly layout: Layout,
    private readonly area: Area,
    private readonly axes: LoopAxes,
  ) {
    const { pixelRatio } = layout;
    const size = (this.tileSize = Math.round(TILE_SIZE_PX * pixelRatio));
    const margin = (this.margin = LINE_WIDTH_PX * pixelRatio);
    for (let top = Math.floor(area.top - margin); top < area.top + area.height + margin; top += size) {
      for (let left = Math.floor(area.left - margin); left < area.left + area.width + margin; left += size) {
        this.tiles.push({ left, top, isBlank: true });
      }
    }
  }

  startBreath(previousStart: number, currentStart: number): void {
    for (const tile of this.tiles) {
      if (!tile.isBlank) tile.context?.clearRect(tile.left, tile.top, this.tileSize, this.tileSize);
      tile.isBlank = true;
    }
    // Starting one sample early draws the jump with which each breath opens.
    this.movePen(previousStart - 1);
    this.drawTo(currentStart - 1, PREVIOUS_BREATH_ALPHA);
    this.movePen(currentStart - 1);
  }

  extend(): void {
    this.drawTo(this.ring.end - 1, 1);
  }

  private movePen(sample: number): void {
    this.penSample = Math.max(sample, this.ring.start);
    this.penX = this.xOf(this.penSample);
    this.penY = this.yOf(this.penSample);
  }

  private drawTo(last: number, alpha: number): void {
    const { tileSize, margin } = this;
    const points = [this.penX, this.penY];
    let [left, right, top, bottom] = [this.penX, this.penX, this.penY, this.penY];
    while (this.penSample < last) {
      const x = this.xOf(++this.penSample);
      const y = this.yOf(this.penSample);
      // Late in expiration the pen all but stands still, and then nothing is drawn.
      if (Math.abs(x - this.penX) + Math.abs(y - this.penY) < margin / 2) continue;
      points.push((this.penX = x), (this.penY = y));
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
    if (points.length === 2) return;

    for (const tile of this.tiles) {
      if (tile.left > right + margin || tile.left + tileSize < left - margin) continue;
      if (tile.top > bottom + margin || tile.top + tileSize < top - margin) continue;
      const context = (tile.context ??= this.addTileCanvas(tile));
      context.globalAlpha = alpha;
      context.beginPath();
      for (let index = 0; index < points.length; index += 2) context.lineTo(points[index], points[index + 1]);
      context.stroke();
      tile.isBlank = false;
    }
  }

  private addTileCanvas({ left, top }: Tile): CanvasRenderingContext2D {
    const { host, pixelRatio } = this.layout;
    const context = addCanvas(host, this.tileSize, this.tileSize, pixelRatio);
    context.canvas.style.transform = `translate(${left / pixelRatio}px, ${top / pixelRatio}px)`;
    context.translate(-left, -top);
    context.strokeStyle = COLOURS[this.axes.colour];
    return context;
  }

  private xOf(sample: number): number {
    return this.area.left + this.shareAt(this.axes.x, sample) * this.area.width;
  }

  private yOf(sample: number): number {
    return this.area.top + (1 - this.shareAt(this.axes.y, sample)) * this.area.height;
  }

  private shareAt(channel: Channel, sample: number): number {
    return shareOf(this.layout.scales[channel], this.ring[channel][this.ring.slot(sample)]);
  }
}
