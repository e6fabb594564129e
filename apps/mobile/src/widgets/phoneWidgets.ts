// iOS takes the .ios file beside this one, so that neither phone loads the other's widget library.
export { createAndroidWidgets as createPhoneWidgets } from "./android/androidWidgets";
