import { PixelRatio, Platform, type View } from 'react-native';
import type Svg from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';

/** A drawing, and the view that holds just it, as a base64 PNG of so many pixels. */
export function pictureOf(
  { frame }: { frame: View; drawing: Svg },
  { width, height }: { width: number; height: number },
) {
  // iOS takes the size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(frame, { format: 'png', result: 'base64', width: width / scale, height: height / scale });
}
