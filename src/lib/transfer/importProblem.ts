/** A part of a file that an import leaves out. Both fields are user-facing text. */
export interface ImportProblem {
  /** For example, "Row 12". */
  subject: string;
  cause: string;
}
