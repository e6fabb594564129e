import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { createPhoneDevice } from "./src/device/phone/phoneDevice";
import { checkApiUrl } from "./src/services/api/apiUrl";

const apiUrl = checkApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });

registerRootComponent(createApp(createPhoneDevice(), apiUrl));
