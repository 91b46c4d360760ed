export function createCalendarQueries() {
  return {};
}
