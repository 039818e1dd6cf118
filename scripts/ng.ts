// Runs `ng serve` or `ng build` with the Supabase settings from the environment. Further arguments go to ng.
import { spawn } from 'node:child_process';
import { hasSupabaseSettings, readSupabaseSettings } from './supabase-settings';

function signInArguments(command: string): string[] {
  if (command === 'serve' && !hasSupabaseSettings(process.env)) {
    console.log('No Supabase project is set, so sign-in uses the local stand-in.');
    return ['--configuration=stand-in'];
  }
  const { url, publishableKey } = readSupabaseSettings(process.env);
  return [
    `--define=SUPABASE_URL=${JSON.stringify(url)}`,
    `--define=SUPABASE_PUBLISHABLE_KEY=${JSON.stringify(publishableKey)}`,
  ];
}

const [command, ...rest] = process.argv.slice(2);
try {
  const ng = ['node_modules/@angular/cli/bin/ng.js', command, ...signInArguments(command), ...rest];
  const child = spawn(process.execPath, ng, { stdio: 'inherit' });
  child.on('exit', (code) => (process.exitCode = code ?? 1));
  process.on('SIGTERM', () => child.kill());
} catch (error) {
  console.error(`Cannot ${command} the app: ${(error as Error).message} See docs/sign-in.md.`);
  process.exitCode = 1;
}
