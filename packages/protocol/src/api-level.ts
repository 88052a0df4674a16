/**
 * What `/health` reports, and the least that the app accepts of a server that is chosen on a phone.
 * Raise it when the app comes to need a route or field.
 */
export const API_LEVEL = 3;
