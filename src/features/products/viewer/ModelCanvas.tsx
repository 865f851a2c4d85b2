import { Canvas, useFrame, useThree, type RootState } from '@react-three/fiber/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { loadStudio } from './loadStudio';
import type { PoseController } from './poseController';
import type { Studio } from './studio';
import type { ProductId } from '../../../domain/catalog';

// A frame callback with a positive priority replaces fiber's own render call.
const RENDER_PRIORITY = 1;

interface RendererProps {
  controller: PoseController;
  onReady: () => void;
  onError: () => void;
}

/** By default three only logs a shader that fails to compile, and then draws nothing. */
function throwOnShaderError({ gl }: RootState): void {
  gl.debug.onShaderError = (context, program) => {
    throw new Error(`The shader program failed to link: ${context.getProgramInfoLog(program)}`);
  };
}

/** Draws a frame after each input, and further frames only while the pose animates. */
function StudioRenderer({
  studio,
  controller,
  onReady,
  onError,
}: RendererProps & { studio: Studio }): null {
  const invalidate = useThree((state) => state.invalidate);
  const hasDrawn = useRef(false);

  useEffect(() => {
    invalidate();
    return controller.subscribe(invalidate);
  }, [controller, invalidate]);

  useFrame(({ gl }, seconds) => {
    controller.advance(seconds);
    studio.setPose(controller.getPose());
    try {
      gl.render(studio.root, studio.camera);
    } catch {
      // No error boundary covers an animation frame.
      return onError();
    }
    if (controller.isAnimating()) invalidate();
    if (!hasDrawn.current) onReady();
    hasDrawn.current = true;
  }, RENDER_PRIORITY);

  return null;
}

/** Returns the product's studio, or null while it loads. Throws if it fails to load. */
function useStudio(productId: ProductId): Studio | null {
  const [studio, setStudio] = useState<Studio | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);

  useEffect(() => {
    loadStudio(productId).then(setStudio, (cause: unknown) =>
      setFailure(new Error(`The model of ${productId} failed to load.`, { cause })),
    );
  }, [productId]);
  useEffect(() => studio?.dispose, [studio]);

  if (failure) throw failure;
  return studio;
}

export function ModelCanvas({
  productId,
  ...rendererProps
}: RendererProps & { productId: ProductId }): ReactElement | null {
  const studio = useStudio(productId);
  if (!studio) return null;
  return (
    // pointerEvents disables the canvas's own responder, which would claim every touch.
    <Canvas frameloop="demand" pointerEvents="none" onCreated={throwOnShaderError}>
      <StudioRenderer studio={studio} {...rendererProps} />
    </Canvas>
  );
}
