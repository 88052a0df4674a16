/**
 * The API's version, which `/health` reports. A phone refuses to switch to a server with a lower
 * one. Raise it when the app comes to need a new route or field.
 */
export const API_LEVEL = 3;
