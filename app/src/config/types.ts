export interface Config {
  apiUrl: string;
  /** The language to start in, in place of the phone's. */
  language?: string;
  departmentName?: string;
  departmentNameHi?: string;
  helpContact?: string;
  helpContactHi?: string;
}
