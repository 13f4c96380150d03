import { BufferTarget, canEncodeVideo, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';
import { pause } from '../load';
import { createCanvas } from './backdrop';
import type { Scene } from './scene';

const FRAMES_PER_SECOND = 24;
const ENCODING = { codec: 'avc', bitrate: 4_000_000 } as const;

/** A silent H.264 MP4. `onProgress` returns false to cancel. */
export async function encodeVideo(
  scene: Scene,
  onProgress: (share: number) => boolean,
): Promise<Blob | 'noEncoder' | 'cancelled'> {
  const { width, height } = scene;
  if (!(await canEncodeVideo(ENCODING.codec, { width, height, bitrate: ENCODING.bitrate })))
    return 'noEncoder';
  const context = createCanvas(width, height);
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const source = new CanvasSource(context.canvas, ENCODING);
  output.addVideoTrack(source, { frameRate: FRAMES_PER_SECOND });
  await output.start();

  const frames = Math.round(scene.seconds * FRAMES_PER_SECOND);
  for (let frame = 0; frame < frames; frame++) {
    scene.draw(context, frame / FRAMES_PER_SECOND);
    await source.add(frame / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND);
    if (frame % (FRAMES_PER_SECOND / 4) !== 0) continue;
    await pause();
    if (!onProgress(frame / frames)) return output.cancel().then(() => 'cancelled');
  }
  await output.finalize();
  return new Blob([output.target.buffer ?? '']);
}
