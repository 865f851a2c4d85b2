import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { importModelCanvas } from './importModelCanvas';
import { createPoseController } from './poseController';
import { usePoseGesture } from './usePoseGesture';
import { ErrorBoundary } from '../../../components/ui/ErrorBoundary';
import type { ProductId } from '../../../domain/catalog';

const ModelCanvas = lazy(importModelCanvas);

interface ProductModelViewerProps {
  productId: ProductId;
  /** The side of the square, in points. */
  size: number;
  /** Called after the first frame with the textured model. That frame matches the front photo. */
  onReady: () => void;
  /** Called when the model cannot be loaded or drawn. */
  onError: () => void;
}

/** The product's 3D pack on a transparent square. A drag rotates it and a pinch zooms it. */
export function ProductModelViewer({
  productId,
  size,
  onReady,
  onError,
}: ProductModelViewerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() => createPoseController(isMotionReduced));
  const gesture = usePoseGesture(controller, size);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="product-model" collapsable={false} style={{ width: size, height: size }}>
        <View style={{ flex: 1, pointerEvents: 'none' }}>
          <ErrorBoundary key={productId} onError={onError}>
            <Suspense>
              <ModelCanvas
                productId={productId}
                controller={controller}
                onReady={onReady}
                onError={onError}
              />
            </Suspense>
          </ErrorBoundary>
        </View>
      </View>
    </GestureDetector>
  );
}
