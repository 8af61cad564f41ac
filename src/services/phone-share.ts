import { Share } from "react-native";

/** The result is discarded, because Android reports success even when the user cancels. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
