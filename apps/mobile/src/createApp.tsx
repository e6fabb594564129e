import "../global.css";
import axios from "axios";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";
import { App } from "./App";
import type { Device } from "./device/device";
import { type Services, startServices } from "./services/services";

export function createApp(device: Device, apiUrl: string): ComponentType {
  void preventAutoHideAsync();

  // Started by the first screen, because a widget can run this file with none. They then outlive
  // it: Android drops the screen of an app that goes on playing.
  let services: Promise<Services> | undefined;
  const getServices = (): Promise<Services> =>
    (services ??= startServices(device, axios.create({ baseURL: apiUrl })));

  return function Savana(): ReactNode {
    return <App getServices={getServices} />;
  };
}
