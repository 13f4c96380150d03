import { base64 } from '@scure/base';
import type { cardCalls, Emit, Handlers } from '@protocol';
import type { Card } from '@/domain/card';
import { lazyScript } from '../load';
import { createCanvas } from './backdrop';
import { createCoversScene } from './covers';
import { createQuoteScene } from './quote';
import type { Scene } from './scene';

const videoScript = lazyScript<typeof import('./lazy')>('cards');

const createScene = (card: Card): Promise<Scene> =>
  card.covers ? createCoversScene(card, card.covers) : createQuoteScene(card);

function encodeImage(scene: Scene): Promise<Blob> {
  const context = createCanvas(scene.width, scene.height);
  scene.draw(context, scene.seconds);
  return new Promise((resolve, reject) =>
    context.canvas.toBlob((blob) =>
      blob ? resolve(blob) : reject(new Error('The picture could not be made')),
    ),
  );
}

export function createCardHandlers(emit: Emit): Handlers<keyof typeof cardCalls> {
  let preview: CanvasRenderingContext2D | undefined;
  let showings = 0;
  let exporting = false;
  let exported = new Blob();

  return {
    async showCard({ card, mode }) {
      const showing = ++showings;
      const scene = await createScene(card);
      if (showing !== showings) return null;
      const context = (preview ??= createCanvas(0, 0));
      Object.assign(context.canvas, {
        width: scene.width,
        height: scene.height,
        role: 'img',
        ariaLabel: card.text,
      });
      context.canvas.style.cssText = 'position: absolute; width: 100%; height: 100%; object-fit: contain';
      document.body.append(context.canvas);
      const start = performance.now();
      const play = () => {
        if (showing !== showings) return;
        if (!exporting) scene.draw(context, ((performance.now() - start) / 1000) % scene.seconds);
        requestAnimationFrame(play);
      };
      if (mode === 'video') play();
      else scene.draw(context, scene.seconds);
      return null;
    },
    async exportCard({ card, mode }) {
      exporting = true;
      try {
        const scene = await createScene(card);
        const result =
          mode === 'image'
            ? await encodeImage(scene)
            : await (
                await videoScript()
              ).encodeVideo(scene, (share) => (emit('exportProgress', share), exporting));
        return typeof result === 'string' ? { refusal: result } : { bytes: (exported = result).size };
      } finally {
        exporting = false;
      }
    },
    readExport: async ({ start, end }) =>
      base64.encode(new Uint8Array(await exported.slice(start, end).arrayBuffer())),
    cancelExport: () => ((exporting = false), null),
  };
}
