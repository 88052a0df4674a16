/** The web app is served by its own backend. */
export const SERVER_URL: string | undefined = window.location.origin;

export const CAN_CHOOSE_SERVER: boolean = false;
