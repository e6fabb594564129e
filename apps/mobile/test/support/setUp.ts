// Only libraries that measure or animate natively are mocked. The phone itself is handed in.
import "react-native-gesture-handler/jestSetup";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual("./fakeSheets"),
}));
jest.mock("@shopify/flash-list", () => jest.requireActual("./fakeList"));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9), doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(() => {
  jest.clearAllTimers();
});
