/** What the Simulator was opened on. A new case has an empty id. */
export interface Origin {
  readonly source: 'scenario' | 'case' | 'new';
  readonly id: string;
}

export const NEW_REF = 'new';

const REF = /^(?:new|(scenario|case):([\w-]+))$/;

/** The form in which logs and drafts name an origin. */
export function refOf({ source, id }: Origin): string {
  return source === 'new' ? NEW_REF : `${source}:${id}`;
}

export function refOfCase(id: string): string {
  return refOf({ source: 'case', id });
}

/** Null for text that names no origin. */
export function originOf(ref: string): Origin | null {
  const match = REF.exec(ref);
  if (!match) return null;
  const [, source = 'new', id = ''] = match;
  return { source: source as Origin['source'], id };
}
