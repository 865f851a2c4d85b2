import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { PoseController } from './poseController';
import { EDGE_HIT_SLOP } from '../../../theme/metrics';

// A drag rotates the model when it starts sideways. Otherwise it scrolls the page.
const ROTATE_START_DISTANCE = 8;
const SCROLL_START_DISTANCE = 12;

/** Drag and pinch for a viewer of `size` points. They run on the JavaScript thread, as three does. */
export function usePoseGesture(controller: PoseController, size: number): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ROTATE_START_DISTANCE, ROTATE_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .hitSlop(EDGE_HIT_SLOP)
    .onBegin(() => controller.stopAnimation())
    .onChange(({ changeX, changeY }) => controller.dragBy(changeX / size, changeY / size))
    .onFinalize(({ velocityX }, wasDragged) =>
      controller.release(wasDragged ? velocityX / size : 0),
    );

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => controller.zoomBy(scaleChange));

  return Gesture.Simultaneous(pan, pinch);
}
