/* eslint-disable @typescript-eslint/no-require-imports --
   These are React Navigation's `getComponent`: a screen's code runs when it is first opened. */
import type { AboutScreen } from "../screens/about/AboutScreen";
import type { LicencesScreen } from "../screens/about/LicencesScreen";
import type { PrivacyScreen } from "../screens/about/PrivacyScreen";
import type { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import type { DisplayNameScreen } from "../screens/account/DisplayNameScreen";
import type { SignInScreen } from "../screens/account/SignInScreen";
import type { CommunityScreen } from "../screens/community/CommunityScreen";
import type { PostEditorScreen } from "../screens/community/PostEditorScreen";
import type { PostScreen } from "../screens/community/PostScreen";
import type { TalkPickerScreen } from "../screens/community/TalkPickerScreen";
import type { WidgetHelpScreen } from "../screens/daily/WidgetHelpScreen";
import type { MyDaysScreen } from "../screens/days/MyDaysScreen";
import type { DownloadsScreen } from "../screens/downloads/DownloadsScreen";
import type { HomeScreen } from "../screens/home/HomeScreen";
import type { InboxScreen } from "../screens/inbox/InboxScreen";
import type { BrowseScreen } from "../screens/library/BrowseScreen";
import type { LibraryScreen } from "../screens/library/LibraryScreen";
import type { SearchScreen } from "../screens/library/SearchScreen";
import type { TeacherScreen } from "../screens/library/TeacherScreen";
import type { TopicOrYearScreen } from "../screens/library/TopicOrYearScreen";
import type { ContinueListeningScreen } from "../screens/listening/ContinueListeningScreen";
import type { FavouritesScreen } from "../screens/listening/FavouritesScreen";
import type { SeriesScreen } from "../screens/listening/SeriesScreen";
import type { UpNextScreen } from "../screens/listening/UpNextScreen";
import type { MeditateScreen } from "../screens/meditation/MeditateScreen";
import type { SittingScreen } from "../screens/meditation/SittingScreen";
import type { BlockedMembersScreen } from "../screens/moderation/BlockedMembersScreen";
import type { ModerationScreen } from "../screens/moderation/ModerationScreen";
import type { ReportScreen } from "../screens/moderation/ReportScreen";
import type { SuspendScreen } from "../screens/moderation/SuspendScreen";
import type { WithholdScreen } from "../screens/moderation/WithholdScreen";
import type { MyNotesScreen } from "../screens/notes/MyNotesScreen";
import type { NoteEditorScreen } from "../screens/notes/NoteEditorScreen";
import type { PlayerScreen } from "../screens/player/PlayerScreen";
import type { MeScreen } from "../screens/progress/MeScreen";
import type { MilestonesScreen } from "../screens/progress/MilestonesScreen";
import type { ReaderScreen } from "../screens/reader/ReaderScreen";
import type { SettingsScreen } from "../screens/settings/SettingsScreen";

/** The first screen of each tab. */
export const TAB_SCREENS = {
  Home: (): typeof HomeScreen => require("../screens/home/HomeScreen").HomeScreen,
  Library: (): typeof LibraryScreen => require("../screens/library/LibraryScreen").LibraryScreen,
  Meditate: (): typeof MeditateScreen =>
    require("../screens/meditation/MeditateScreen").MeditateScreen,
  Community: (): typeof CommunityScreen =>
    require("../screens/community/CommunityScreen").CommunityScreen,
  Me: (): typeof MeScreen => require("../screens/progress/MeScreen").MeScreen,
};

/** Pages that open in the stack they were asked from, so the tabs stay if they were showing. */
export const PAGE_SCREENS = {
  About: (): typeof AboutScreen => require("../screens/about/AboutScreen").AboutScreen,
  BlockedMembers: (): typeof BlockedMembersScreen =>
    require("../screens/moderation/BlockedMembersScreen").BlockedMembersScreen,
  Browse: (): typeof BrowseScreen => require("../screens/library/BrowseScreen").BrowseScreen,
  ContinueListening: (): typeof ContinueListeningScreen =>
    require("../screens/listening/ContinueListeningScreen").ContinueListeningScreen,
  Downloads: (): typeof DownloadsScreen =>
    require("../screens/downloads/DownloadsScreen").DownloadsScreen,
  Favourites: (): typeof FavouritesScreen =>
    require("../screens/listening/FavouritesScreen").FavouritesScreen,
  Inbox: (): typeof InboxScreen => require("../screens/inbox/InboxScreen").InboxScreen,
  Licences: (): typeof LicencesScreen => require("../screens/about/LicencesScreen").LicencesScreen,
  Milestones: (): typeof MilestonesScreen =>
    require("../screens/progress/MilestonesScreen").MilestonesScreen,
  Moderation: (): typeof ModerationScreen =>
    require("../screens/moderation/ModerationScreen").ModerationScreen,
  MyDays: (): typeof MyDaysScreen => require("../screens/days/MyDaysScreen").MyDaysScreen,
  MyNotes: (): typeof MyNotesScreen => require("../screens/notes/MyNotesScreen").MyNotesScreen,
  Privacy: (): typeof PrivacyScreen => require("../screens/about/PrivacyScreen").PrivacyScreen,
  Search: (): typeof SearchScreen => require("../screens/library/SearchScreen").SearchScreen,
  Series: (): typeof SeriesScreen => require("../screens/listening/SeriesScreen").SeriesScreen,
  Settings: (): typeof SettingsScreen =>
    require("../screens/settings/SettingsScreen").SettingsScreen,
  Teacher: (): typeof TeacherScreen => require("../screens/library/TeacherScreen").TeacherScreen,
  TopicOrYear: (): typeof TopicOrYearScreen =>
    require("../screens/library/TopicOrYearScreen").TopicOrYearScreen,
  UpNext: (): typeof UpNextScreen => require("../screens/listening/UpNextScreen").UpNextScreen,
  WidgetHelp: (): typeof WidgetHelpScreen =>
    require("../screens/daily/WidgetHelpScreen").WidgetHelpScreen,
};

/** Screens that cover the tabs. */
export const COVERING_SCREENS = {
  DeleteAccount: (): typeof DeleteAccountScreen =>
    require("../screens/account/DeleteAccountScreen").DeleteAccountScreen,
  DisplayName: (): typeof DisplayNameScreen =>
    require("../screens/account/DisplayNameScreen").DisplayNameScreen,
  NoteEditor: (): typeof NoteEditorScreen =>
    require("../screens/notes/NoteEditorScreen").NoteEditorScreen,
  Player: (): typeof PlayerScreen => require("../screens/player/PlayerScreen").PlayerScreen,
  Post: (): typeof PostScreen => require("../screens/community/PostScreen").PostScreen,
  PostEditor: (): typeof PostEditorScreen =>
    require("../screens/community/PostEditorScreen").PostEditorScreen,
  Reader: (): typeof ReaderScreen => require("../screens/reader/ReaderScreen").ReaderScreen,
  Report: (): typeof ReportScreen => require("../screens/moderation/ReportScreen").ReportScreen,
  SignIn: (): typeof SignInScreen => require("../screens/account/SignInScreen").SignInScreen,
  Sitting: (): typeof SittingScreen => require("../screens/meditation/SittingScreen").SittingScreen,
  Suspend: (): typeof SuspendScreen => require("../screens/moderation/SuspendScreen").SuspendScreen,
  Withhold: (): typeof WithholdScreen =>
    require("../screens/moderation/WithholdScreen").WithholdScreen,
  TalkPicker: (): typeof TalkPickerScreen =>
    require("../screens/community/TalkPickerScreen").TalkPickerScreen,
};
