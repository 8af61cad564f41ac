import { use, useEffect, useRef } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { ScrollToViewContext } from "./ScrollArea";
import { useColors } from "./theme";
import { useAnnouncement } from "./use-announcement";

interface Props {
  message: string;
  /** The number of refused submissions. Each one scrolls the message into view. */
  submitCount?: number;
}

export function FieldError({ message, submitCount = 0 }: Props) {
  const color = useColors().tints.error.solid;
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useAnnouncement(message);
  useEffect(() => {
    if (submitCount > 0 && viewRef.current) scrollToView?.(viewRef.current);
  }, [submitCount, scrollToView]);
  return (
    <View ref={viewRef} accessible role="alert" aria-live="assertive">
      <Row gap={6}>
        <Icon name="circle-exclamation-point" size={18} color={color} />
        <AppText variant="captionStrong" color={color} fill>
          {message}
        </AppText>
      </Row>
    </View>
  );
}
