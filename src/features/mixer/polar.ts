/** Returns the point at `radius` from the origin, `degrees` clockwise from straight up. */
export function getPolarPoint(radius: number, degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function formatPolarPoint(radius: number, degrees: number): string {
  const { x, y } = getPolarPoint(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of a clockwise arc of less than 180° about the origin. */
export function drawArc(radius: number, startDegrees: number, endDegrees: number): string {
  const start = formatPolarPoint(radius, startDegrees);
  return `M${start}A${radius} ${radius} 0 0 1 ${formatPolarPoint(radius, endDegrees)}`;
}

export function drawRadialLine(startRadius: number, endRadius: number, degrees: number): string {
  return `M${formatPolarPoint(startRadius, degrees)}L${formatPolarPoint(endRadius, degrees)}`;
}
