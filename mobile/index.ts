// The system can start the background task without any screen, so it is defined before the router.
import "./src/lib/reminders/background-task";
import "expo-router/entry";
