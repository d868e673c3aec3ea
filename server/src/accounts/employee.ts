/** SQL for the wire's `Employee`, from a row of `employees`. */
export const employeeJson = (row: string): string => `json_build_object(
  'id', ${row}.id, 'employeeCode', ${row}.employee_code, 'authSubject', ${row}.auth_subject,
  'name', ${row}.name, 'designation', ${row}.designation, 'office', ${row}.office,
  'department', ${row}.department, 'reportingOfficerId', ${row}.reporting_officer_id, 'active', ${row}.active)`;

/** SQL for the wire's `Person`, from a row of `employees`. */
export const personJson = (row: string): string =>
  `json_build_object('id', ${row}.id, 'name', ${row}.name, 'designation', ${row}.designation)`;

/** SQL for the `Person` who takes an employee's applications: null when missing, inactive or themselves. */
export const reportingOfficerOf = (row: string): string => `(
  select ${personJson('officer')} from employees officer
  where officer.id = ${row}.reporting_officer_id and officer.active and officer.id <> ${row}.id)`;
