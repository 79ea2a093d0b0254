import Type, { type Static, type TObject, type TSchema, type TString, type TUnsafe } from 'typebox';
import { DIMENSIONS, perDimension, type PerDimension } from '../dimensions';
import { SCALE } from '../limits';

export const Id = Type.String({ pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' });

/** An id that the programme or a device chose. */
export const Key = Type.String({ pattern: '^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$' });

// The patterns keep out what the formats allow but PostgreSQL or Date cannot hold, such as year 0.
export const Instant = Type.String({
  format: 'date-time',
  pattern:
    '^(?!(1900|2999).*[^Z]$)(19|2\\d)\\d\\d-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-](0\\d|1[0-4]):\\d\\d)$',
});
export const CalendarDay = Type.String({ format: 'date', pattern: '^(19|2\\d)' });

export const DimensionCode = Type.Enum(DIMENSIONS, { type: 'string' });
export const Rating = Type.Enum(SCALE, { type: 'integer' });

/** What a student typed. PostgreSQL cannot store NUL or half of a surrogate pair. */
export function Text(maxLength: number): TString {
  return Type.String({ maxLength, pattern: '^[^\\u0000\\p{Cs}]*$' });
}

export function FilledText(maxLength: number): TString {
  return Type.String({ ...Text(maxLength), minLength: 1, allOf: [{ pattern: '\\S' }] });
}

/** A list of types, which is written out several times faster than `anyOf`. */
export function Nullable<T extends TSchema>(
  schema: T,
  options: object = {},
): TUnsafe<Static<T> | null> {
  const { type, enum: allowed } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe({
    ...schema,
    ...options,
    type: [type, 'null'],
    ...(allowed && { enum: [...allowed, null] }),
  });
}

export function ByDimension<T extends TSchema>(schema: T): TObject<PerDimension<T>> {
  return Type.Object(perDimension(() => schema));
}

export const NoContent = Type.Null();
export const ErrorBody = Type.Object({ code: Type.String(), message: Type.String() });
