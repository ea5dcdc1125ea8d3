import { z } from 'zod';

import type { IssueLog, SourceLocation } from '../IssueLog';

/** A CSV row, a YAML mapping or the properties of a GeoJSON feature. Blank values are absent. */
export interface SourceRecord {
  values: Record<string, unknown>;
  location: SourceLocation;
  /** More precise locations of single fields. */
  fieldLocations?: Record<string, SourceLocation>;
}

/** Reduces a name to its letters and digits, so that case, accents and spacing do not matter. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function findFieldName(fieldNames: string[], name: string): string | undefined {
  return fieldNames.find((fieldName) => normalizeName(fieldName) === normalizeName(name));
}

export const textField = z.string('must be text').trim().min(1, 'must not be blank').normalize();
export const optionalTextField = textField.default('');

/** Accepts a decimal point or a decimal comma. */
export function createNumberField(minimum: number, maximum: number): z.ZodType<number, string> {
  const message = `must be a number from ${minimum} to ${maximum}`;
  return textField
    .transform((text) => text.replace(',', '.').replace('−', '-'))
    .pipe(z.string().regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, message))
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

export function createIntegerField(minimum: number, maximum: number): z.ZodType<number, string> {
  return createNumberField(minimum, maximum).refine(Number.isInteger, 'must be a whole number');
}

export function createChoiceField<Choice extends string>(
  choices: readonly Choice[],
  synonyms: Record<string, Choice> = {},
): z.ZodType<Choice, string> {
  const choicesByName = new Map(
    [...choices.map((choice) => [choice, choice] as const), ...Object.entries(synonyms)].map(
      ([name, choice]) => [normalizeName(name), choice],
    ),
  );
  return textField
    .transform((text): unknown => choicesByName.get(normalizeName(text)))
    .pipe(z.literal(choices, `must be one of: ${choices.join(', ')}`) as z.ZodType<Choice>);
}

/** A YAML list, or text separated by spaces, commas or semicolons. */
export const idListField = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.split(/[\s,;]+/).filter(Boolean) : value),
    z.array(textField, 'must be a list of ids'),
  )
  .transform((ids) => [...new Set(ids)])
  .default([]);

export function locateField(record: SourceRecord, fieldName: string): SourceLocation {
  return record.fieldLocations?.[fieldName] ?? record.location;
}

/** Returns the parsed fields, or logs one error for each invalid field and returns null. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: SourceRecord,
  log: IssueLog,
): z.output<Schema> | null {
  const result = schema.safeParse(record.values);
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    const fieldName = String(issue.path[0]);
    const value = record.values[fieldName];
    log.addError(
      locateField(record, fieldName),
      value === undefined
        ? `${fieldName} is missing. Enter a value for it.`
        : `${fieldName} ${JSON.stringify(value)} ${issue.message}.`,
    );
  }
  return null;
}
