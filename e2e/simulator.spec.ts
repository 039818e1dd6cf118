import { expect, test } from './support/fixtures';

const ALWAYS = ['PEEP', 'FiO₂', 'Flow trigger'];
const VOLUME = ['Tidal volume', 'Set rate', 'Peak flow'];
const SUPPORT = ['Pressure support', 'Cycle-off'];

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => {
    window.spy = { strokes: 0, tones: 0 };
    const count = (prototype, method, key, change) => {
      const original = prototype[method];
      prototype[method] = function (...args) {
        window.spy[key] += change;
        return original.apply(this, args);
      };
    };
    count(CanvasRenderingContext2D.prototype, 'stroke', 'strokes', 1);
    count(AudioScheduledSourceNode.prototype, 'start', 'tones', 1);
    count(AudioScheduledSourceNode.prototype, 'stop', 'tones', -1);
  });
  await page.clock.install();
  await app.startSignedIn();
  await app.openNewCase();
});

const spied = (page, key) => page.evaluate((key) => window.spy[key], key);

async function strokesInOneBreath(app) {
  await app.run(0.2);
  const before = await spied(app.page, 'strokes');
  await app.run(4);
  return (await spied(app.page, 'strokes')) - before;
}

/** The highest value that the canvases show in one graph, read against that graph's own axis. */
function highestDrawn(page, graph) {
  return page
    .locator('app-plot-view .area')
    .nth(graph)
    .evaluate((area) => {
      const box = area.getBoundingClientRect();
      const ticks = [...area.querySelectorAll('.tick:not(.upright)')].map((tick) =>
        Number(tick.textContent.replace('−', '-')),
      );
      let top = Infinity;
      for (const canvas of document.querySelectorAll('canvas')) {
        const origin = canvas.getBoundingClientRect();
        const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        for (let pixel = 0; pixel < data.length / 4; pixel++) {
          const x = origin.left + (pixel % canvas.width) / devicePixelRatio;
          const y = origin.top + Math.floor(pixel / canvas.width) / devicePixelRatio;
          if (data[4 * pixel + 3] > 60 && x >= box.left && x <= box.right && y > box.top - 3) top = Math.min(top, y);
        }
      }
      // The top of the line lies a pixel above its middle.
      return ticks[0] + ((box.bottom - top - 1) / box.height) * (ticks.at(-1) - ticks[0]);
    });
}

test('the traces and loops agree with their axes, also after rotation', async ({ app, page }) => {
  const expectPeaks = async (peaks) => {
    for (const [graph, peak] of peaks.entries()) {
      await expect.poll(async () => Math.abs((await highestDrawn(page, graph)) / peak - 1)).toBeLessThan(0.05);
    }
  };
  await app.run(9);
  await expectPeaks([25, 60, 500]);
  await app.button('Pause').click();
  await expectPeaks([25, 60, 500]);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.locator('main.wide')).toBeVisible();
  await expectPeaks([25, 60, 500]);
  await app.button('Loops').click();
  await expect(page.getByRole('img', { name: /loop/ })).toHaveCount(2);
  await expectPeaks([500, 60]);
});

test('each mode shows only its controls, and hidden ones keep their values', async ({ app, page }) => {
  await app.type('Tidal volume', 420);
  await expect(app.text('6.0 mL/kg IBW')).toBeVisible();
  for (const [mode, labels] of Object.entries({
    'PC-CMV': ['Pressure above PEEP', 'Inspiratory time', 'Set rate'],
    PSV: SUPPORT,
    CPAP: [],
    'VC-SIMV': [...VOLUME, ...SUPPORT],
    'VC-CMV': VOLUME,
  })) {
    await app.button(mode).click();
    await expect(page.locator('app-field-list').first().locator('label')).toHaveText([...labels, ...ALWAYS]);
  }
  await expect(app.field('Tidal volume')).toHaveValue('420');
});

test('typed numbers are read as meant, or revert with the range', async ({ app }) => {
  for (const [name, typed, shown] of [
    ['Tidal volume', ' 450 ', '450'],
    ['FiO₂', '0,8', '0.80'],
    ['FiO₂', '40%', '0.40'],
    ['FiO₂', '60', '0.60'],
  ]) {
    await app.type(name, typed);
    await expect(app.field(name)).toHaveValue(shown);
  }
  for (const typed of ['', 'abc', '5000']) {
    await app.type('Tidal volume', typed);
    await expect(app.text('from 200 to 1000 mL')).toBeInViewport();
    await expect(app.field('Tidal volume')).toHaveValue('450');
  }
});

test('a refused drag or mode keeps the old value, and an inverse ratio only warns', async ({ app, page }) => {
  await app.set('Ventilator', { Mode: 'PC-CMV', 'Inspiratory time': 2.5 });
  await expect(app.text('Inverse I:E ratio (1.7:1)')).toBeInViewport();
  const slider = page.getByRole('slider', { name: 'Set rate' });
  await slider.fill('30');
  await expect(app.text('Inspiratory time too long')).toBeVisible();
  await expect(slider).toHaveValue('15');
  await expect(app.field('Set rate')).toHaveValue('15');

  await app.set('Ventilator', { Mode: 'VC-CMV', 'Set rate': 30 });
  await app.button('PC-CMV').click();
  await expect(app.text('Lower the rate to 23/min or less')).toBeVisible();
  await expect(app.button('VC-CMV')).toHaveAttribute('aria-pressed', 'true');
});

test('the summary lists changes in order, a drag as one, and the same simulation continues', async ({ app, page }) => {
  const box = await page.getByRole('slider', { name: 'Tidal volume' }).boundingBox();
  await page.mouse.move(box.x + box.width * 0.4, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width + 10, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
  await app.button('Increase PEEP').click();
  await app.button('Decelerating').click();
  await app.button(/Inspiratory hold/).click();
  await app.run(10);
  await app.openSummary();
  const rows = [
    /0:\d\d\s*Tidal volume\s*500 mL → 1000 mL/,
    /PEEP\s*5 cmH₂O → 6 cmH₂O/,
    /Flow pattern\s*Square → Decelerating/,
    /Inspiratory hold\s*Pplat 26.0, driving 20.0 cmH₂O/,
    /Driving pressure above 15\s*Advisory/,
  ];
  await expect(app.cases.summaryRows()).toHaveText(rows);
  await expect(page.getByRole('tab', { name: 'Ventilator' })).toHaveCount(0);
  expect(await strokesInOneBreath(app)).toBe(0);

  await app.back();
  await app.expectSimulator();
  await expect(app.readingCell('Pplat')).toHaveText('26.0');
  expect(await strokesInOneBreath(app)).toBeGreaterThan(0);

  await app.openSummary();
  await page.reload();
  await expect(app.cases.summaryRows()).toHaveText(rows);
  await expect(page.locator('app-summary-page dd').first()).toHaveText(/^0:[1-5]\d$/);
});

test('a slanting touch drag moves the slider, and a swipe over it only scrolls', async ({ app, page, context }) => {
  const cdp = await context.newCDPSession(page);
  const slider = page.getByRole('slider', { name: 'Tidal volume' });
  const box = await slider.boundingBox();
  const swipe = async (share, right, down) => {
    for (let move = 0; move <= 10; move++) {
      const point = { x: box.x + share * box.width + (right * move) / 10, y: box.y + 22 + (down * move) / 10 };
      await cdp.send('Input.dispatchTouchEvent', { type: move ? 'touchMove' : 'touchStart', touchPoints: [point] });
    }
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await app.settled();
  };
  await swipe(0.4, 150, 60);
  await expect(app.field('Tidal volume')).toHaveValue('1000');
  expect(await slider.boundingBox()).toEqual(box);
  await swipe(0.2, 2, 30);
  await expect.poll(() => slider.boundingBox()).toEqual(box);
  await swipe(0.2, 5, -100);
  await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(box.y - 50);
  await app.openSummary();
  await expect(app.cases.summaryRows().filter({ hasText: 'Tidal volume' })).toHaveText([/500 mL → 1000 mL/]);
});

test('a waiting hold says so, and a second tap cancels it', async ({ app }) => {
  const hold = app.button(/Expiratory hold/);
  await app.button('Pause').click();
  await hold.click();
  await expect(hold).toContainText('Waiting');
  await hold.click();
  await expect(hold).toHaveText('Expiratory hold');
});

test('an alarm sounds without moving the traces, and is silenced for 60 s', async ({ app, page }) => {
  const plotBefore = await page.locator('app-plot-view').boundingBox();
  await app.button('CPAP').click();
  await app.run(20);
  await expect(app.banner()).toContainText('Apnoea');
  expect(await page.locator('app-plot-view').boundingBox()).toEqual(plotBefore);
  expect(await spied(page, 'tones')).toBe(1);

  await app.button('Silence for 60 s').click();
  await app.run(10);
  await expect(app.button(/Silenced/)).toHaveText(/(50|[34]\d) s/);
  await expect(app.banner()).toContainText('Apnoea');
  expect(await spied(page, 'tones')).toBe(0);
  await app.run(50);
  await expect.poll(() => spied(page, 'tones')).toBe(1);
  await app.openSummary();
  expect(await spied(page, 'tones')).toBe(0);
});

test('paused, or sent to the background, nothing runs or is drawn', async ({ app, page }) => {
  await app.button('Pause').click();
  await expect(app.text('Paused')).toBeVisible();
  expect(await strokesInOneBreath(app)).toBe(0);
  await app.button('Resume').click();
  expect(await strokesInOneBreath(app)).toBeGreaterThan(0);

  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.button('Resume')).toBeVisible();
  expect(await strokesInOneBreath(app)).toBe(0);
});

test('a non-finite value pauses with "Simulation reset", and the run can go on', async ({ app, page }) => {
  await page.evaluate(() => {
    const { expm1 } = Math;
    Math.expm1 = () => ((Math.expm1 = expm1), NaN);
  });
  await app.run(2);
  await expect(app.text('Simulation reset')).toBeVisible();
  await app.button('Resume').click();
  await app.run(13);
  await expect(app.readingCell('Vte')).toHaveText('500');
});

test('preferences survive a restart, and litres show everywhere', async ({ app, page }) => {
  await app.back();
  await app.tab('Settings');
  for (const choice of ['L', '12 s', 'Female']) await app.button(choice).click();
  await app.type('Height', '300');
  await expect(app.text('from 136 to 229 cm')).toBeVisible();
  await app.type('Height', '160,0');
  await expect(app.text('52.4 kg')).toBeVisible();
  await page.reload();
  await expect(app.text('52.4 kg')).toBeVisible();

  await app.openNewCase();
  await expect(app.text('12 s sweep')).toBeVisible();
  await expect(app.field('Low Vte limit')).toHaveValue('0.250');
  await app.type('Tidal volume', '450');
  await expect(app.text('from 0.200 to 1.000 L')).toBeVisible();
  await app.type('Tidal volume', '0,45');
  await app.run(13);
  await expect(app.readingCell('Vte')).toHaveText('0.450');
  await expect(page.getByRole('img', { name: 'Volume waveform in L' })).toContainText('0.6');
  await expect(app.text(/\bmL\b(?!\/)/)).toHaveCount(0);
  await app.openSummary();
  await expect(app.cases.summaryRows()).toHaveText([/0\.500 L → 0\.450 L/]);
});
