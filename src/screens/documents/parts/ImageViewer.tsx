import { type ReactNode, useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { createThemedStyles } from '@/themes/ThemeContext';
import { radius } from '@/themes/tokens';

const WINDOW_HEIGHT_FRACTION = 0.62;
const MAX_ZOOM_SCALE = 5;

interface ImageViewerProps {
  uri: string;
  label: string;
  onError(): void;
}

/** An image that a pinch or a double tap enlarges. */
export function ImageViewer({ uri, label, onError }: ImageViewerProps): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android otherwise decodes a local image at the view's size, which blurs enlarged text.
          resizeMethod="scale"
          onError={onError}
          style={{ width, height }}
        />
      </ResumableZoom>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.track },
}));
