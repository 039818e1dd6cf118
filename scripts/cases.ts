import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runCase } from '../src/sim/case-runner';

function readCases(file: string | undefined): unknown[] {
  if (file === undefined) throw new Error('Usage: npm run --silent cases -- FILE');
  // npm runs scripts from the project's root; INIT_CWD is where the user stands.
  const bytes = readFileSync(resolve(process.env['INIT_CWD'] ?? '.', file));
  const cases: unknown = JSON.parse(new TextDecoder().decode(bytes));
  if (!Array.isArray(cases)) throw new Error('The file must hold a JSON array of cases.');
  return cases;
}

function report(subject: string, error: unknown): void {
  console.error(`${subject}: ${(error as Error).message}`);
  process.exitCode = 1;
}

const file = process.argv.at(2);
try {
  readCases(file).forEach((source, index) => {
    const name = (source as { name?: unknown } | null)?.name;
    try {
      if (typeof name !== 'string') throw new Error('name must be text.');
      console.log(JSON.stringify({ name, ...runCase(source as object) }));
    } catch (error) {
      report(`Case ${index + 1}${typeof name === 'string' ? ` (${name})` : ''}`, error);
    }
  });
} catch (error) {
  report(file ?? 'No file given', error);
}
