import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { createPhoneDevice } from "./src/device/phone/phoneDevice";
import { createPhoneWidgets } from "./src/widgets/phoneWidgets";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address.");

const device = createPhoneDevice(createPhoneWidgets());

registerRootComponent(createApp(device, apiUrl.replace(/\/+$/, "")));
