export const routes = {
  'routes.error.tooFewWaypoints': 'A route needs at least 2 waypoints.',
  'routes.error.tooManyWaypoints': 'A route holds at most 200 waypoints.',
};
