export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches that Playwright has no word for. They land on a point, whatever is there. */
export class Finger {
  constructor(page) {
    this.page = page;
  }

  /** `atMs` is the time that the touch carries, so that a slow machine does not stretch a gesture. */
  async send(type, point, atMs = Date.now()) {
    this.cdp ??= await this.page.context().newCDPSession(this.page);
    await this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: atMs / 1000,
    });
  }

  down = (point, atMs) => this.send('touchStart', (this.at = point), atMs);
  up = (atMs) => this.send('touchEnd', null, atMs);

  async moveBy(right, down, moves = 8) {
    const { x, y } = this.at;
    for (let move = 1; move <= moves; move++) {
      await this.send('touchMove', (this.at = { x: x + (right * move) / moves, y: y + (down * move) / moves }));
    }
  }

  async drag(point, right, down, durationMs = 1000) {
    const startMs = Date.now();
    await this.down(point, startMs);
    await this.moveBy(right, down);
    await this.up(startMs + durationMs);
  }

  /** The second tap is stamped 250 ms after the first, and lands once `hasArrived` resolves. */
  async doubleTap(target, hasArrived) {
    const [point, startMs] = [await centreOf(target), Date.now()];
    await this.down(point, startMs);
    await this.up(startMs + 40);
    await hasArrived?.();
    await this.down({ x: point.x + 3, y: point.y + 2 }, startMs + 250);
    await this.up(startMs + 290);
  }
}
