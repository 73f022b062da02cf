/** Prints the problems found in `subject` and makes the command fail if there are any. */
export function reportProblems(subject: string, problems: readonly string[]): void {
  for (const problem of problems) console.error(`FAIL ${subject}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
