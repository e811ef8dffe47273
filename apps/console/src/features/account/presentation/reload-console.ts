/** Loads the start page again, which erases the group's data from memory. */
export function reloadConsole(): void {
  location.assign('/');
}
