/**
 * The top of the canvases' ink in each column that has any under `belowY`, in CSS pixels of the viewport.
 * `isWhite` keeps only the efforts' marks. `stallMs` first blocks the page, and then lets it draw three frames.
 */
export function readInk(page, { isWhite = false, belowY = -Infinity, stallMs = null } = {}) {
  return page.evaluate(
    async ({ isWhite, belowY, stallMs }) => {
      if (stallMs !== null) {
        for (const start = performance.now(); performance.now() < start + stallMs;);
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      }
      const isInk = (data, at) =>
        isWhite ? data[at + 3] >= 200 && Math.min(data[at], data[at + 1], data[at + 2]) >= 250 : data[at + 3] > 60;
      const columns = [];
      for (const canvas of document.querySelectorAll('canvas')) {
        const { left, top } = canvas.getBoundingClientRect();
        const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        for (let column = 0; column < width; column++) {
          for (let row = 0; row < height; row++) {
            const y = top + row / devicePixelRatio;
            if (y <= belowY || !isInk(data, 4 * (row * width + column))) continue;
            columns.push({ x: left + column / devicePixelRatio, y });
            break;
          }
        }
      }
      return columns;
    },
    { isWhite, belowY, stallMs },
  );
}
