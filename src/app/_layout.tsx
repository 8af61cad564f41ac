export { ErrorBoundary } from "../layout/FailureScreen";
export { RootLayout as default } from "../layout/RootLayout";
