/** How the pack faces the camera. Angles are in radians. */
export interface Pose {
  /** Rotation about the pack's vertical axis. */
  yaw: number;
  /** Rotation about the screen's horizontal axis. A positive value shows the top. */
  pitch: number;
  zoom: number;
}

/** The pose of the front photo, and the viewer's initial pose. */
export const FRONT_POSE: Pose = { yaw: -0.11, pitch: 0.15, zoom: 1 };
