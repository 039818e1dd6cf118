import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { freePort } from './free-port';

const SHIFT = '\uE008';
export const ENTER = '\uE007';

/** WebKitGTK on a virtual display, driven over WebDriver, since Playwright drives only its own patched WebKit. */
export class WebKit {
  processes = [];

  /** `home` takes whatever the browser writes. */
  async start(home) {
    const xvfb = this.launch('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1280x1024x24']);
    const display = String(await once(xvfb.stdout, 'data')).trim();
    const port = await freePort();
    this.launch('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], { DISPLAY: `:${display}`, HOME: home });
    this.url = `http://127.0.0.1:${port}`;
    await expect(() => this.send('GET', '/status')).toPass({ timeout: 30_000 });
    const { sessionId } = await this.send('POST', '/session', { capabilities: {} });
    this.url += `/session/${sessionId}`;
    await this.send('POST', '/window/rect', { width: 450, height: 900 });
  }

  /** Each program leads a process group, which takes its children with it. */
  stop() {
    for (const { pid, exitCode } of this.processes.reverse()) if (exitCode === null) process.kill(-pid);
  }

  launch(program, args, env) {
    const child = spawn(program, args, {
      detached: true,
      env: { PATH: process.env.PATH, ...env },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    this.processes.push(child);
    return child;
  }

  async send(method, path, body) {
    const response = await fetch(this.url + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebDriver ${path}: ${value.error}. ${value.message}`);
    return value;
  }

  goto = (url) => this.send('POST', '/url', { url });
  reload = () => this.send('POST', '/refresh', {});
  photograph = async (path) => writeFileSync(path, await this.send('GET', '/screenshot'), 'base64');
  evaluate = (action, ...args) =>
    this.send('POST', '/execute/sync', { script: `return (${action})(...arguments)`, args });
  text = (selector) => this.evaluate((selector) => document.querySelector(selector)?.innerText, selector);

  /** Waits for a visible element whose label or text starts with `name`. */
  async find(selector, name) {
    let element;
    await expect
      .poll(async () => (element = await this.evaluate(findInPage, selector, name)), `${selector} "${name}"`)
      .toBeTruthy();
    return element;
  }

  /** A real pointer click, so that focus and the caret behave as they do for a user. */
  async click(selector, name) {
    // A key tells the app that this is no half of a double tap.
    await this.type(SHIFT);
    await expect(async () => {
      const [id] = Object.values(await this.find(selector, name));
      await this.send('POST', `/element/${id}/click`, {});
    }).toPass({ timeout: 15_000 });
  }

  /** Presses keys, wherever the focus and the selection are. */
  type(text) {
    const actions = [...text].flatMap((value) => ['keyDown', 'keyUp'].map((type) => ({ type, value })));
    return this.send('POST', '/actions', { actions: [{ type: 'key', id: 'keyboard', actions }] });
  }

  async value(name) {
    return this.evaluate((input) => input.value, await this.find('input', name));
  }
}

function findInPage(selector, name) {
  return [...document.querySelectorAll(selector)].findLast((element) => {
    const label = element.ariaLabel ?? (element.labels?.[0] ?? element).textContent;
    return element.checkVisibility() && label.trim().startsWith(name);
  });
}
