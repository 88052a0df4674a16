export type DialogOptions = {
  title: string;
  body: string;
  /** The button that says yes. */
  action: string;
  /** The button that says no. Without it, the dialog only informs. */
  cancel?: string;
};
