import { getRingPoint } from './wheelPoints';

/** Returns page points along `ring` from `startDegrees` to `endDegrees`. */
export async function getArcPoints(page, ring, startDegrees, endDegrees, segmentCount = 8) {
  const box = await page.getByTestId('wheel').boundingBox();
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = getRingPoint(
      box,
      ring,
      startDegrees + ((endDegrees - startDegrees) * index) / segmentCount,
    );
    return { x: box.x + x, y: box.y + y };
  });
}
