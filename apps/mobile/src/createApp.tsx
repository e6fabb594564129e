import "../global.css";
import axios from "axios";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";
import { App } from "./App";
import type { Device } from "./device/device";
import { Supervisor } from "./services/supervisor";

export function createApp(device: Device, apiUrl: string): ComponentType {
  void preventAutoHideAsync();

  // The first screen starts the services, because a widget can run this file with none. They then
  // outlive it: Android drops the screen of an app that goes on playing.
  const supervisor = new Supervisor(device, axios.create({ baseURL: apiUrl }));

  // The task shares those services. A second set would renew the same token and end the sign-in.
  device.backgroundTask.define(async () => {
    const { backgroundWork } = await supervisor.start();
    await backgroundWork.run();
  });

  return function Savana(): ReactNode {
    return <App supervisor={supervisor} />;
  };
}
