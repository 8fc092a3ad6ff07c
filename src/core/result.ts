/** An expected failure. `message` is a sentence that a homeowner can act on. */
export interface Failure<Code extends string = string> {
  ok: false;
  code: Code;
  message: string;
}

export type Result<Value = void, Code extends string = string> = { ok: true; value: Value } | Failure<Code>;

export function success<Value = void>(value?: Value): { ok: true; value: Value } {
  return { ok: true, value: value as Value };
}

export function failure<Code extends string>(code: Code, message: string): Failure<Code> {
  return { ok: false, code, message };
}
