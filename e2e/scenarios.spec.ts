import { expect, test } from './support/fixtures';

const ANSWERS = {
  'Oversized breaths after surgery': { 'Tidal volume': 400, 'Set rate': 18 },
  'Stiff lungs on pressure control': { 'Pressure above PEEP': 14, 'Inspiratory time': 0.9, 'Set rate': 22 },
  'Spontaneous breathing trial': { Mode: 'PSV', 'Pressure support': 12 },
  ARDS: { 'Tidal volume': 420, 'Set rate': 24 },
  'SIMV without support': { 'Pressure support': 10 },
  'Severe asthma': { 'Tidal volume': 450, 'Set rate': 12, 'Peak flow': 80 },
  'COPD with missed efforts': { 'Pressure support': 12, 'Cycle-off': 45 },
  'Double triggering': { 'Tidal volume': 480 },
};

const aims = (page) => page.getByRole('list', { name: 'Aims' }).getByRole('listitem');

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.startSignedIn();
});

test('the list is grouped by difficulty', async ({ page }) => {
  const titles = Object.keys(ANSWERS);
  await expect(page.locator('app-scenarios-page').locator('h2, .title')).toHaveText(
    [['Basic'], titles.slice(0, 3), ['Intermediate'], titles.slice(3, 6), ['Advanced'], titles.slice(6)].flat(),
  );
});

for (const [title, answer] of Object.entries(ANSWERS)) {
  test(`${title} can be solved by touch`, async ({ app }) => {
    await app.openRow(title);
    await app.freeze();
    await app.run(5);
    await app.set('Ventilator', answer);
    await app.run(25);
    await app.tap(/Inspiratory hold/);
    await app.run(6);
    await app.tap(/All aims met/);
    await expect(app.heading('All aims met')).toBeVisible();
    await expect(app.page.locator('.points li').first()).toBeInViewport();
  });
}

test('a scenario opens on its brief, and the status line then leads through the aims', async ({ app, page }) => {
  await app.tap(app.row('ARDS'));
  await expect(app.heading('Septic and deeply sedated, with stiff, wet lungs.')).toBeInViewport();
  await expect(app.text('Ideal body weight 70 kg')).toBeInViewport();
  await expect(aims(page)).toHaveCount(4);
  await expect(app.text('Learning points')).toHaveCount(0);
  await app.tap('Start');
  await app.freeze();
  await app.run(12);
  await expect(app.button(/Aims: 2 of 4 met.*Next: Breaths of 4 to 6.5 mL\/kg now 8.0/)).toBeVisible();

  await app.tap(/Inspiratory hold/);
  await app.run(5);
  await expect(app.banner()).toHaveText('Advisory Driving pressure above 15');
  await app.set('Ventilator', { 'Tidal volume': 420 });
  await expect(app.banner()).toHaveText('Advisory Driving pressure above 15: needs a new hold');
  await app.tap('Aims: 1 of 4 met');
  await expect(aims(page).locator('.value')).toHaveText(['measuring', 'needs a hold', 'measuring', '12']);
  await app.run(15);
  await expect(aims(page).locator('.value')).toHaveText(['6.0', 'needs a hold', '7.6', '12']);
  await expect(aims(page).getByRole('img', { name: 'Met', exact: true })).toHaveCount(2);
});

test("a case shows a scenario's story and aims only while the patient is its own", async ({ app, page }) => {
  await app.openRow('ARDS');
  await app.cases.saveAs('Same patient');
  await app.back();
  await app.openRow('ARDS');
  await app.set('Patient', { Compliance: 50 });
  await expect(app.text('No alarms')).toBeVisible();
  await app.cases.saveAs('Other patient');
  await app.back();

  await app.tab('My cases');
  await app.openRow('Other patient');
  await app.tab('Patient');
  await app.tap('Notes');
  await expect(app.text('The ventilator is ideal')).toBeVisible();
  await expect(page.locator('app-simulator-page')).not.toContainText(/Septic|Next:|Learning points|Breaths of/);
  await app.back();
  await app.openRow('Same patient');
  await app.tab('Patient');
  await app.tap('Aims');
  await expect(app.text('Septic and deeply sedated')).toBeVisible();
  await expect(aims(page)).toHaveCount(4);
});
