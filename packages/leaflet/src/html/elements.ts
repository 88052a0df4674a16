// What an element of a web page means for the text inside it.

export type Attributes = Record<string, string | undefined>;

/** Each is handed down to the elements inside. */
export type Look = {
  /** Code, a hidden or struck-out passage, or a reading aid above a word. */
  isUnseen: boolean;
  isMenu: boolean;
  isLink: boolean;
  /** The id of the element that a tap on it opens. */
  target?: string;
  isHeading: boolean;
  isRaised: boolean;
  keepsSpaces: boolean;
};

export const PLAIN: Look = {
  isUnseen: false,
  isMenu: false,
  isLink: false,
  isHeading: false,
  isRaised: false,
  keepsSpaces: false,
};

const setOf = (names: string): Set<string> => new Set(names.split(" "));

const UNSEEN = setOf(
  "script style template noscript title svg iframe object select textarea rt rp del s strike",
);
const UNSEEN_STYLE = /display: ?none|visibility: ?hidden|line-through/i;
const MENUS = setOf("nav footer address");
const MENU_ROLES = setOf("navigation contentinfo search");
const HEADINGS = setOf("h1 h2 h3 h4 h5 h6 caption dt summary");
const BLOCKS = setOf(
  "article aside blockquote body br center dd details div dl fieldset figcaption figure form header hr legend li main ol p pre section table td th tr ul",
);

export const endsLine = (name: string): boolean =>
  BLOCKS.has(name) || HEADINGS.has(name) || MENUS.has(name);

const targetOf = (attributes: Attributes): string | undefined =>
  attributes["aria-controls"] ?? /^#(.+)/.exec(attributes.href ?? "")?.[1];

/** A panel is a tab or a section that a tap would show, so it is read even while it is closed. */
export function lookOf(name: string, attributes: Attributes, outer: Look, isPanel: boolean): Look {
  const { style = "", role = "", hidden, href } = attributes;
  const isFolded = isPanel || hidden === "until-found";
  const isHidden = !isFolded && (hidden !== undefined || UNSEEN_STYLE.test(style));
  return {
    isUnseen: outer.isUnseen || UNSEEN.has(name) || isHidden,
    isMenu: outer.isMenu || MENUS.has(name) || MENU_ROLES.has(role),
    isLink: outer.isLink || (name === "a" && href !== undefined) || "aria-controls" in attributes,
    target: targetOf(attributes) ?? outer.target,
    isHeading: outer.isHeading || HEADINGS.has(name),
    isRaised: outer.isRaised || name === "sup",
    keepsSpaces:
      outer.keepsSpaces || name === "pre" || /white-space(?:-collapse)?: ?pre/i.test(style),
  };
}
