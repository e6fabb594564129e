import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from "expo-notifications";

/** One kind of notification. iOS has no channels, so there only the permission counts. */
export class NotificationChannel {
  constructor(
    readonly id: string,
    private readonly importance: AndroidImportance,
  ) {}

  /** Creates the channel, or renames it. */
  async setName(name: string): Promise<void> {
    await setNotificationChannelAsync(this.id, { name, importance: this.importance });
  }

  async isAllowed(): Promise<boolean> {
    const { granted } = await getPermissionsAsync();
    // Android lets people block one channel while the app's other notifications stay allowed.
    const channel = await getNotificationChannelAsync(this.id);
    return granted && channel?.importance !== AndroidImportance.NONE;
  }

  async askPermission(name: string): Promise<void> {
    // Android 13 does not ask for an app that has no channel.
    await this.setName(name);
    await requestPermissionsAsync();
  }
}
