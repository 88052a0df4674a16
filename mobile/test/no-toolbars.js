// Stands in for the Compose views of Expo Router's toolbars. The app has none, and they load slowly.
module.exports = {};
