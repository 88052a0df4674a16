export const today = {
  nothingToday: "Nothing to put out today",
  nothingTomorrow: "Nothing to put out tomorrow",
  addFirst: "Add your first garbage type",
  addFirstHelp: "Have your town's collection leaflet at hand.",
};
