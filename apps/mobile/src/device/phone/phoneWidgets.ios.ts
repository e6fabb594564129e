export { createIosWidgets as createPhoneWidgets } from "../../widgets/ios/iosWidgets";
