/** A video is still for this long before anything moves, and after all has. */
export const LEAD_SECONDS = 0.4;
export const HOLD_SECONDS = 2;

/** Preview, image and video all draw a scene at some time. */
export interface Scene {
  width: number;
  height: number;
  seconds: number;
  draw(context: CanvasRenderingContext2D, time: number): void;
}

export const clamp = (share: number): number => Math.min(1, Math.max(0, share));
