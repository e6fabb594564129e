import { AboutScreen } from "../screens/about/AboutScreen";
import { LicencesScreen } from "../screens/about/LicencesScreen";
import { PrivacyScreen } from "../screens/about/PrivacyScreen";
import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { DisplayNameScreen } from "../screens/account/DisplayNameScreen";
import { SignInScreen } from "../screens/account/SignInScreen";
import { CommunityScreen } from "../screens/community/CommunityScreen";
import { PostEditorScreen } from "../screens/community/PostEditorScreen";
import { PostScreen } from "../screens/community/PostScreen";
import { TalkPickerScreen } from "../screens/community/TalkPickerScreen";
import { WidgetHelpScreen } from "../screens/daily/WidgetHelpScreen";
import { DownloadsScreen } from "../screens/downloads/DownloadsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { LibraryScreen } from "../screens/library/LibraryScreen";
import { ContinueListeningScreen } from "../screens/listening/ContinueListeningScreen";
import { SeriesScreen } from "../screens/listening/SeriesScreen";
import { MeditateScreen } from "../screens/meditation/MeditateScreen";
import { SittingScreen } from "../screens/meditation/SittingScreen";
import { BlockedMembersScreen } from "../screens/moderation/BlockedMembersScreen";
import { ModerationScreen } from "../screens/moderation/ModerationScreen";
import { ReportScreen } from "../screens/moderation/ReportScreen";
import { SuspendScreen } from "../screens/moderation/SuspendScreen";
import { MyNotesScreen } from "../screens/notes/MyNotesScreen";
import { NoteEditorScreen } from "../screens/notes/NoteEditorScreen";
import { PlayerScreen } from "../screens/player/PlayerScreen";
import { MeScreen } from "../screens/progress/MeScreen";
import { MilestonesScreen } from "../screens/progress/MilestonesScreen";
import { ReaderScreen } from "../screens/reader/ReaderScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";

/** The first screen of each tab. */
export const TAB_SCREENS = {
  Home: HomeScreen,
  Library: LibraryScreen,
  Meditate: MeditateScreen,
  Community: CommunityScreen,
  Me: MeScreen,
};

/** Pages that open in the stack they were asked from, so the tabs stay if they were showing. */
export const PAGE_SCREENS = {
  About: AboutScreen,
  BlockedMembers: BlockedMembersScreen,
  ContinueListening: ContinueListeningScreen,
  Downloads: DownloadsScreen,
  Inbox: InboxScreen,
  Licences: LicencesScreen,
  Milestones: MilestonesScreen,
  Moderation: ModerationScreen,
  MyNotes: MyNotesScreen,
  Privacy: PrivacyScreen,
  Series: SeriesScreen,
  Settings: SettingsScreen,
  WidgetHelp: WidgetHelpScreen,
};

/** Screens that cover the tabs. */
export const COVERING_SCREENS = {
  DeleteAccount: DeleteAccountScreen,
  DisplayName: DisplayNameScreen,
  NoteEditor: NoteEditorScreen,
  Player: PlayerScreen,
  Post: PostScreen,
  PostEditor: PostEditorScreen,
  Reader: ReaderScreen,
  Report: ReportScreen,
  SignIn: SignInScreen,
  Sitting: SittingScreen,
  Suspend: SuspendScreen,
  TalkPicker: TalkPickerScreen,
};
