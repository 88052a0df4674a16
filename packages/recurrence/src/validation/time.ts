import * as z from "zod";

/** "HH:mm" on the household's clock. Takes full-width digits, outer spaces and "8:00" too. */
export const timeSchema = z
  .string()
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .trim()
      .replace(/^\d:/, (hour) => `0${hour}`),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid");
