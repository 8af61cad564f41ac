jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's test library loads this mock, which is incompatible with the worklets mock.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
