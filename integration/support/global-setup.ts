import { serveRelease } from '../../e2e/support/release';
import { installPrograms } from './debian';
import { startPostgres } from './postgres';
import { startSupabaseLite } from './supabase-lite';

export default async function globalSetup() {
  installPrograms();
  const database = await startPostgres();
  // PostgreSQL detaches itself, so it must be stopped however this process ends.
  process.once('exit', database.close);
  const supabase = await startSupabaseLite(database.url);
  const { close, ...release } = await serveRelease(supabase.handler);
  process.env.RELEASE = JSON.stringify({ ...release, databaseUrl: database.url });
  return async () => {
    close();
    await supabase.close();
  };
}
