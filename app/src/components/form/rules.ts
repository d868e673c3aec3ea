import type { FieldFault, FieldFaults, Parsed } from '@employee-records/core';
import type { FieldError, FieldErrors, FieldValues, Path, Resolver, UseFormSetError } from 'react-hook-form';
import { type Failure, refusalIn } from '../../services/failure';
import { faultText } from '../../strings/format';

type FaultError = FieldError & { fault?: FieldFault };

const errorsOf = (faults: FieldFaults): [string, FaultError][] =>
  Object.entries(faults).map(([field, fault]) => [field, { type: fault.code, fault }]);

/** Put into words as it is drawn, so that an error on show follows a change of language. */
export const errorText = (error: FaultError | undefined): string | undefined =>
  error?.fault ? faultText(error.fault) : error?.message;

/** Checks a form with the schema that the server uses. */
export function checkedBy<Values extends FieldValues, Output>(
  parse: (values: Values) => Parsed<Output>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const { value, faults } = parse(values);
    return faults
      ? { values: {}, errors: Object.fromEntries(errorsOf(faults)) as FieldErrors<Values> }
      : { values: value, errors: {} };
  };
}

/** Puts the server's word on each field beside that field. False if the failure is of another kind. */
export function showBesideFields<Values extends FieldValues>(
  failure: Failure | undefined,
  setError: UseFormSetError<Values>,
): boolean {
  const refusal = refusalIn(failure);
  if (refusal?.code !== 'invalid') return false;
  for (const [field, error] of errorsOf(refusal.faults)) setError(field as Path<Values>, error);
  return true;
}
