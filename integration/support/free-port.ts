import { listen } from '../../e2e/support/release';

/** For a program that cannot choose a port and report it. */
export async function freePort() {
  const { url, close } = await listen();
  close();
  return new URL(url).port;
}
