import type { TypedField } from '../../typed-fields';

export interface FieldProblem {
  /** The field's path in the form, such as `owner.absences.0.fromDate`. */
  name: string;
  message: string;
  /** The field is still empty, which is no mistake yet. */
  blank: boolean;
}

/** Reads the fields that the answers so far call for, and gathers what is wrong with them. */
export interface FieldReader {
  problems: FieldProblem[];
  /** Null when the field is blank or wrong. With `whenBlank` it is required. */
  read<Value>(name: string, text: string, field: TypedField<Value>, whenBlank?: string): Value | null;
}

export function createFieldReader(): FieldReader {
  const problems: FieldProblem[] = [];
  return {
    problems,
    read(name, text, field, whenBlank) {
      const blank = text.trim() === '';
      const parsed = blank ? undefined : field.safeParse(text);
      const message = blank ? whenBlank : parsed?.error?.issues[0]?.message;
      if (message !== undefined) problems.push({ name, message, blank });
      return parsed?.data ?? null;
    },
  };
}
