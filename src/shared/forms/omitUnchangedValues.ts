/** Has the fields of `Values`. A stored record types some of them differently from a request. */
export type FieldsOf<Values> = { [Name in keyof Values]: unknown };

/** Builds a PATCH body that leaves a colleague's concurrent edit of the other fields intact. */
export function omitUnchangedValues<Values extends object>(
  values: Values,
  initialValues: NoInfer<FieldsOf<Values>>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
