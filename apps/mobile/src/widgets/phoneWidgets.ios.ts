export { createIosWidgets as createPhoneWidgets } from "./ios/iosWidgets";
