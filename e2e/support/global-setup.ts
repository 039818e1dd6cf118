import { serveRelease } from './release';

export default async function globalSetup() {
  const { close, ...release } = await serveRelease();
  process.env.RELEASE = JSON.stringify(release);
  return close;
}
